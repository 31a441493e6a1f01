export const limits = {
  bodyBytes: 16 * 1024,
  /** Reading YAML takes over 100 times its size in memory, and a load must fit in 512 MB. */
  cityFileBytes: 1.5 * 1024 * 1024,
  zoneFileBytes: 20 * 1024 * 1024,
  zoneBytes: 2 * 1024 * 1024,
  importBytes: 100 * 1024 * 1024,
  uploadBytes: 20 * 1024 * 1024,
  /** A workbook may unpack to this many times the limit on its file. */
  unpackFactor: 4,
  /** That one process reads or works on at a time. */
  uploads: 2,
  zones: 5000,
  billNumber: 20,
  fleetRows: 2000,
  bulkRequests: 200,
  addresses: 10,
  /** A mobile on more rows of the register than this is a clerk's or a driver's, and matches none of them. */
  matches: 5,
  /** At any one secret: a sign-in's codes, a mobile's consumer numbers or a delivery code. */
  wrongGuesses: 5,
  /** Different consumers and register rows that one account may find by number. */
  lookUpsPerHour: 120,
  pageRows: 50,
  /** Few, so that a list shows soon on a weak signal. */
  firstPageRows: 20,
  callsPerMinute: 30,
  bookingsPerDay: 5,
  complaintsPerDay: 3,
  /** A consumer's, on one complaint. Lists carry whole threads, so one endless thread would slow the hydrant's list. */
  replies: 50,
  /** A consumer's, of one request. Each can cost a text to its driver. */
  corrections: 5,
  daysAhead: 7,
  classes: 20,
  /** The longest ration, and for how long a ration or a suspension outlasts its account. */
  holdDays: 365,
  waitlistDays: 14,
  codeDigits: 6,
  codeMinutes: 10,
  resendSeconds: 60,
  deliveryCodeDigits: 4,
  reportDays: 31,
  /** Of a list of trips or cash, or of flags. */
  listDays: 92,
  /** In which a delivered trip can be ruled on. */
  rulingDays: 90,
  /** For which an ended link still says how its trip ended. */
  endedLinkDays: 7,
  /** A dispatch that passes more waiting requests than this is out of turn. */
  passedInTurn: 10,
  /** A tracker that says nothing for longer is silent, and its last fix is stale. */
  silentMinutes: 5,
  consumersInReport: 100,
  autoCloseHours: 24,
  reopenDays: 7,
  /** For how long a request that closed by itself, or that staff confirmed, can still be reported as not received. */
  disputeDays: 7,
  /** An estimated distance is the straight line times this. */
  detourFactor: 1.3,
  estimateRisePercent: 20,
  /** For how long a request that has ended stays in a clerk's Not reached. */
  unreachedDays: 3,
  /** How long a call waits for a change. Proxies give up on a silent one after 30 or 60 seconds. */
  waitSeconds: 20,
  /** Calls that one account may have waiting for a change, in each process. */
  waits: 20,
} as const;
