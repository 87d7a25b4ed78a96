import { z } from "zod";
import { id } from "../../domain/schemas/text.js";

export const idParams = z.object({ id: id() });
