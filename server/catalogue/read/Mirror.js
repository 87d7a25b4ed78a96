import { LRUCache } from "lru-cache";
import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { inBatches } from "../../db/queries.js";
import { ReadyAnswer } from "../../http/ReadyAnswer.js";
import { readCursor, toCursor } from "../cursor.js";
import { coalesce } from "../live/coalesce.js";
import { toBuyerPlot, toDetail, toSummary } from "./buyerRecords.js";

const SYNC_ANSWER_BYTES = 32 * 1024 * 1024;
// Phones further behind share one answer, instead of each costing a huge one of its own.
const MAX_PLOTS_TO_CATCH_UP = 10_000;

const byName = new Intl.Collator("en-GB").compare;

/** A sync answer as JSON, a few plots at a time, so that other requests are served in between. */
function* inPieces({ plots, ...rest }) {
  yield '{"plots":[';
  for (const [index, batch] of [...inBatches(plots)].entries()) {
    yield (index > 0 ? "," : "") + JSON.stringify(batch).slice(1, -1);
  }
  yield `],${JSON.stringify(rest).slice(1)}`;
}

/**
 * What buyers may see of the catalogue, held in memory with its answers ready to send. Applying a
 * change costs in proportion to that change, and drops only the answers that it makes untrue.
 */
export class Mirror {
  // Work on a draft raises `version` but not this, so it costs phones nothing and tells them nothing.
  #publicVersion = 0;
  // Every development ever released. A withdrawn one has no summary, and its plots are `removed`.
  #entries = new Map();
  #listAnswer = null;
  #wholeAnswers = {};
  // However fast saves come, only one of each is being made at a time.
  #makeFirstAnswer = coalesce(() => this.#wholeAnswer({}));
  #makeResetAnswer = coalesce(() => this.#wholeAnswer({ reset: true }));
  #syncAnswers = new LRUCache({
    max: 500,
    maxSize: SYNC_ANSWER_BYTES,
    sizeCalculation: (answer) => answer.size,
  });

  constructor({ epoch, version }) {
    Object.assign(this, { epoch, version });
  }

  get position() {
    const { epoch } = this;
    const version = this.#publicVersion;
    return { cursor: toCursor(epoch, version), epoch, version };
  }

  apply({ version, developments, parts, plots, removedPlots }) {
    this.version = version;
    for (const row of developments) this.#applyDevelopment(row, parts.get(row.id));
    for (const row of plots) this.#applyPlot(row, { isDeleted: false });
    for (const row of removedPlots) this.#applyPlot(row, { isDeleted: true });
    if (developments.length > 0) {
      this.#listAnswer = null;
      this.#wholeAnswers = {};
      this.#syncAnswers.clear();
    }
  }

  #applyDevelopment(row, newParts) {
    const {
      plots = new Map(),
      removed = new Map(),
      parts: heldParts,
    } = this.#entries.get(row.id) ?? {};
    const parts = newParts ?? heldParts;
    const { id, version, detailVersion } = row;
    const summary = isVisibleToBuyers(row) ? toSummary(row, parts) : null;
    this.#entries.set(id, {
      id,
      version,
      detailVersion,
      summary,
      parts,
      plots,
      removed,
      answer: null,
    });
    this.#publicVersion = Math.max(this.#publicVersion, version);
  }

  #applyPlot(row, { isDeleted }) {
    const entry = this.#entries.get(row.developmentId);
    if (!entry) return;
    if (isDeleted || !entry.summary) {
      entry.plots.delete(row.id);
      entry.removed.set(row.id, row.version);
    } else {
      const houseType = entry.parts.houseTypes.find(({ id }) => id === row.houseTypeId);
      entry.plots.set(row.id, toBuyerPlot(row, houseType));
      entry.removed.delete(row.id);
    }
  }

  #entriesAfter(version) {
    return [...this.#entries.values()].filter((entry) => entry.version > version);
  }

  get #headers() {
    return { "x-epoch": this.epoch };
  }

  #wholeAnswer(fields) {
    const shown = this.#entriesAfter(-1).filter((entry) => entry.summary);
    const body = {
      plots: shown.flatMap((entry) => [...entry.plots.values()]),
      removedIds: [],
      developments: shown.map((entry) => entry.summary),
      removedDevelopmentIds: [],
      ...this.position,
      ...fields,
    };
    return ReadyAnswer.ofPieces(inPieces(body), this.#headers);
  }

  /** `cursor` must be one that this mirror can honour. */
  changesSince(cursor) {
    const version = readCursor(cursor, this);
    const entries = this.#entriesAfter(version);
    return {
      plots: entries.flatMap(({ plots }) =>
        [...plots.values()].filter((plot) => plot.version > version),
      ),
      removedIds: entries.flatMap(({ removed }) =>
        [...removed.keys()].filter((id) => removed.get(id) > version),
      ),
      developments: entries.map((entry) => entry.summary).filter(Boolean),
      removedDevelopmentIds: entries.filter((entry) => !entry.summary).map((entry) => entry.id),
      ...this.position,
    };
  }

  detailsChangedAfter(version) {
    return this.#entriesAfter(version)
      .filter((entry) => entry.detailVersion > version)
      .map(({ id, detailVersion }) => ({ developmentId: id, detailVersion }));
  }

  #ready(body) {
    return ReadyAnswer.of(body, this.#headers);
  }

  listAnswer() {
    return (this.#listAnswer ??= this.#ready(
      this.#entriesAfter(-1)
        .map((entry) => entry.summary)
        .filter(Boolean)
        .sort((a, b) => byName(a.name, b.name) || byName(a.id, b.id)),
    ));
  }

  /** A `development` and a way to its plots by id, or null if buyers cannot see it. */
  shown(id) {
    const { summary, plots } = this.#entries.get(id) ?? {};
    if (!summary) return null;
    return {
      development: summary,
      getPlots: (ids) => ids.flatMap((each) => plots.get(each) ?? []),
    };
  }

  /** Null for a development that buyers cannot see. */
  detailAnswer(id) {
    const entry = this.#entries.get(id);
    if (!entry?.summary) return null;
    return (entry.answer ??= this.#ready(
      toDetail(entry.summary, entry.parts, entry.plots.values()),
    ));
  }

  async syncAnswer(cursor) {
    if (!cursor) return (this.#wholeAnswers.first ??= this.#makeFirstAnswer());
    const held = this.#syncAnswers.get(cursor);
    if (held) return held;
    const changes = readCursor(cursor, this) === null ? null : this.changesSince(cursor);
    if (!changes || changes.plots.length > MAX_PLOTS_TO_CATCH_UP) {
      return (this.#wholeAnswers.reset ??= this.#makeResetAnswer());
    }
    const answer = this.#ready(changes);
    this.#syncAnswers.set(cursor, answer);
    return answer;
  }
}
