import { loadChanges, loadMirror } from "../read/load.js";
import { runSchedule } from "../write/schedule.js";
import { writeCatalogue } from "../write/transaction.js";
import { coalesce } from "./coalesce.js";
import { Streams } from "./Streams.js";
import { listenForWakeUps } from "./wakeUps.js";

const LOOK_EVERY_MS = 250;
const PING_EVERY_MS = 20_000;
const RETRY_SCHEDULE_MS = 1000;
// More than this is cheaper to fetch, compressed, than to push to every phone.
const MAX_PLOTS_IN_EVENT = 1000;

/** One instance's hold on the catalogue: it writes, follows everyone's writes and tells streams. */
export class Catalogue {
  streams = new Streams();
  #db;
  #log;
  #stateQuery;
  #mirror = null;
  #writeListeners = [];
  #advanceListeners = [];
  #failedListeners = new Set();
  #inHand = new Set();
  #timers = [];
  #stopListening;
  #isStopped = false;
  #isFailing = false;
  #retryScheduleAt = 0;

  constructor(db, log) {
    this.#db = db;
    this.#log = log;
    this.#stateQuery = db.selectFrom("catalogueState").selectAll().compile();
  }

  /** The mirror, checked against the database after this call was made, so it is never stale. */
  current = coalesce(() => this.#refresh());

  async write(userId, work) {
    const result = await writeCatalogue(this.#db, work, {
      userId,
      listeners: this.#writeListeners,
    });
    this.#look();
    return result;
  }

  /** `listener(change)` runs inside each of this instance's writes, and can fail it. */
  onWrite(listener) {
    this.#writeListeners.push(listener);
  }

  /** `listener()` runs after any instance's write, never overlapping itself, and again if it fails. */
  onAdvance(listener) {
    this.#advanceListeners.push(coalesce(listener));
  }

  broadcast(event, data) {
    this.streams.broadcast(event, data);
  }

  async start({ databaseUrl }) {
    await this.current();
    // Looking at the wall clock and the counter again and again, instead of setting a timer for the
    // next release, also copes with a changed clock, a lost wake-up and a writer on the command line.
    this.#timers = [
      setInterval(() => this.#look(), LOOK_EVERY_MS),
      setInterval(() => this.#ping(), PING_EVERY_MS),
    ];
    if (!databaseUrl) return;
    this.#stopListening = await listenForWakeUps(databaseUrl, () => this.#look(), this.#log);
  }

  async stop() {
    this.#isStopped = true;
    this.#timers.forEach(clearInterval);
    await this.#stopListening?.();
    while (this.#inHand.size > 0) await Promise.all(this.#inHand);
  }

  #inBackground(work, onFailure) {
    const done = work.catch(onFailure).finally(() => this.#inHand.delete(done));
    this.#inHand.add(done);
  }

  #look() {
    if (this.#isStopped) return;
    if (!this.#isFailing) for (const listener of this.#failedListeners) this.#tell(listener);
    this.#inBackground(this.current(), ({ message }) => {
      if (!this.#isFailing) this.#log.error({ reason: message }, "cannot read the catalogue");
      this.#isFailing = true;
    });
  }

  // A ping vouches for the prices, so none is sent while the database is out of reach.
  #ping() {
    if (!this.#isFailing) this.broadcast("ping", this.#mirror.position);
  }

  async #readState() {
    return (await this.#db.executeQuery(this.#stateQuery)).rows[0];
  }

  async #refresh() {
    const { epoch, version, nextDueAt } = await this.#readState();
    const isDue =
      nextDueAt !== null && Math.max(Date.parse(nextDueAt), this.#retryScheduleAt) <= Date.now();
    if (isDue) await this.#runSchedule();
    const isBehind = version !== this.#mirror?.version || epoch !== this.#mirror.epoch;
    if (isDue || isBehind) await this.#advance();
    this.#isFailing = false;
    return this.#mirror;
  }

  // A full disk must not stop buyers reading, so a failure here only puts the schedule off.
  async #runSchedule() {
    try {
      await writeCatalogue(this.#db, runSchedule, { listeners: this.#writeListeners });
    } catch ({ message }) {
      this.#log.error({ reason: message }, "cannot run the schedule");
      this.#retryScheduleAt = Date.now() + RETRY_SCHEDULE_MS;
    }
  }

  async #advance() {
    const changes = this.#mirror && (await loadChanges(this.#db, this.#mirror));
    if (changes) {
      const { cursor, version } = this.#mirror.position;
      this.#mirror.apply(changes);
      this.#announce(cursor, version);
    } else {
      this.#mirror = await loadMirror(this.#db);
      // After a restore, phones reconnect and learn of the new epoch from the greeting.
      this.streams.endAll();
    }
    for (const listener of this.#advanceListeners) this.#tell(listener);
  }

  #tell(listener) {
    this.#failedListeners.delete(listener);
    this.#inBackground(listener(), ({ stack }) => {
      this.#log.error({ stack }, "a catalogue listener failed");
      this.#failedListeners.add(listener);
    });
  }

  #announce(since, version) {
    if (this.#mirror.position.cursor === since || this.streams.size === 0) return;
    const news = this.#mirror.changesSince(since);
    if (news.plots.length > MAX_PLOTS_IN_EVENT) this.broadcast("hello", this.#mirror.position);
    else this.broadcast("plots", { ...news, since });
    for (const detail of this.#mirror.detailsChangedAfter(version))
      this.broadcast("catalogue", detail);
  }
}
