export type WatchTransport = object;
