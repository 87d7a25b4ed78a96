import { setTimeout as sleep } from "node:timers/promises";
import { loadChanges, loadMirror } from "../read/load.js";
import { isScheduleDue, runSchedule } from "../write/schedule.js";
import { writeCatalogue } from "../write/transaction.js";
import { coalesce } from "./coalesce.js";
import { openReader } from "./reader.js";
import { Streams } from "./Streams.js";
import { listenForWakeUps } from "./wakeUps.js";

const LOOK_EVERY_MS = 250;
const PING_EVERY_MS = 20_000;
const WAIT_FOR_SCHEDULE_MS = 500;
const RETRY_SCHEDULE_MS = 1000;
// About 10 KB. More is cheaper to fetch, compressed, than to queue for every phone at once.
const MAX_PLOTS_IN_EVENT = 25;

/** One instance's hold on the catalogue: it writes, follows everyone's writes and tells streams. */
export class Catalogue {
  streams = new Streams();
  #db;
  #log;
  #settings;
  #reader;
  #mirror = null;
  #writeListeners = [];
  #advanceListeners = [];
  #failedListeners = new Set();
  #inHand = new Set();
  #timers = [];
  #stopListening;
  #isStopped = false;
  #isFailing = false;
  #isRunningSchedule = false;
  #retryScheduleAt = 0;

  constructor({ db, log, settings }) {
    this.#db = db;
    this.#log = log;
    this.#settings = settings;
    this.#reader = openReader(db, settings);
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

  async start() {
    await this.current();
    // Looking at the wall clock and the counter again and again, instead of setting a timer for the
    // next release, also copes with a changed clock, a lost wake-up and a writer on the command line.
    this.#timers = [
      setInterval(() => this.#look(), LOOK_EVERY_MS),
      // A ping vouches for the prices, so it follows a look that the database has answered.
      setInterval(
        () => this.#look(({ position }) => this.broadcast("ping", position)),
        PING_EVERY_MS,
      ),
    ];
    if (!this.#settings.databaseUrl) return;
    this.#stopListening = await listenForWakeUps(this.#settings, () => this.#look(), this.#log);
  }

  async stop() {
    this.#isStopped = true;
    this.#timers.forEach(clearInterval);
    await this.#stopListening?.();
    while (this.#inHand.size > 0) await Promise.all(this.#inHand);
    await this.#reader.close?.();
  }

  #inBackground(work, onFailure) {
    const done = work.catch(onFailure).finally(() => this.#inHand.delete(done));
    this.#inHand.add(done);
    return done;
  }

  #look(onSeen) {
    if (this.#isStopped) return;
    if (!this.#isFailing) for (const listener of this.#failedListeners) this.#tell(listener);
    this.#inBackground(this.current().then(onSeen), ({ message }) => {
      if (!this.#isFailing) this.#log.error({ reason: message }, "cannot read the catalogue");
      this.#isFailing = true;
    });
  }

  async #refresh() {
    let state = await this.#reader.readState();
    if (this.#shouldRunSchedule(state)) {
      // Another process can hold the write lock for a long time, and buyers must not wait with it.
      await Promise.race([this.#runSchedule(), sleep(WAIT_FOR_SCHEDULE_MS, null, { ref: false })]);
      state = await this.#reader.readState();
    }
    const isBehind = state.version !== this.#mirror?.version || state.epoch !== this.#mirror.epoch;
    if (isBehind) await this.#advance();
    this.#isFailing = false;
    return this.#mirror;
  }

  #shouldRunSchedule(state) {
    if (this.#isRunningSchedule || !isScheduleDue(state, Date.now())) return false;
    return this.#retryScheduleAt <= performance.now();
  }

  // A full disk must not stop buyers reading, so a failure here only puts the schedule off.
  async #runSchedule() {
    this.#isRunningSchedule = true;
    await this.#inBackground(this.write(null, runSchedule), ({ message }) => {
      this.#log.error({ reason: message }, "cannot run the schedule");
      this.#retryScheduleAt = performance.now() + RETRY_SCHEDULE_MS;
    });
    this.#isRunningSchedule = false;
  }

  async #advance() {
    const changes = this.#mirror && (await loadChanges(this.#reader.db, this.#mirror));
    if (changes) {
      const { cursor, version } = this.#mirror.position;
      this.#mirror.apply(changes);
      this.#announce(cursor, version);
    } else {
      this.#mirror = await loadMirror(this.#reader.db);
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
    const isSmall = news.plots.length + news.removedIds.length <= MAX_PLOTS_IN_EVENT;
    // No phone's cursor is null, so each sees a gap and fetches what lies in it.
    const position = { ...this.#mirror.position, since: null };
    this.broadcast("plots", isSmall ? { ...news, since } : position);
    for (const detail of this.#mirror.detailsChangedAfter(version))
      this.broadcast("catalogue", detail);
  }
}
