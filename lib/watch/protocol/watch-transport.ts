/** `unreachable` means paired and installed, but unable to receive a message now. */
export type LinkStatus = 'notPaired' | 'notInstalled' | 'unreachable' | 'connected';

export interface TransportListener {
  onMessage: (message: string) => void;
  /** Called with the current status after subscribing, and on each change. */
  onStatus: (status: LinkStatus) => void;
}

/** One end of the link between phone and watch. It may drop, duplicate and reorder messages. */
export interface WatchTransport {
  /** Never throws, and does not report delivery: only an acknowledgement proves that. */
  sendMessage(message: string): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: TransportListener): () => void;
}
