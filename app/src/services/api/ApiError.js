const NO_ANSWER = "We can’t reach the server. Check your connection and try again.";
const SERVER_FAULT = "Something went wrong at our end. Please try again.";
const EXPLAINED_FAULTS = ["unavailable", "disk_full", "read_only"];
const PASSING_STATUSES = [401, 408, 429];

/** What every failed request rejects with. Its `message` and `fields` are fit to show. */
export default class ApiError extends Error {
  constructor(config, response) {
    // Without our error shape, an answer came from a proxy or a Wi-Fi login page.
    const ours = response?.data?.error?.code ? response.data.error : null;
    const status = ours || response?.status >= 500 ? response.status : null;
    super(
      status >= 500 && !EXPLAINED_FAULTS.includes(ours?.code)
        ? SERVER_FAULT
        : (ours?.message ?? NO_ANSWER),
    );
    this.name = "ApiError";
    this.config = config;
    this.response = ours ? response : undefined;
    this.status = status;
    this.code = ours?.code ?? "unreachable";
    this.fields = ours?.fields ?? null;
    /** No usable answer: offline, too slow, someone else's page or a 5xx. */
    this.isUnreachable = status === null || status >= 500;
    /** The server understood and said no, so sending the same again is pointless. */
    this.isRefusal = !this.isUnreachable && !PASSING_STATUSES.includes(status);
  }
}
