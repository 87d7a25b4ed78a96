// Forms that ask for more than their route takes. The app turns the extra answer into the route's.
import { z } from "zod";
import { releaseSchema } from "./catalogue.js";

export const releaseFormSchema = releaseSchema
  .extend({ isNow: z.boolean() })
  .refine(({ isNow, releaseAt }) => isNow || Date.parse(releaseAt) > Date.now(), {
    path: ["releaseAt"],
    message: "Choose a time in the future, or release now.",
  });
