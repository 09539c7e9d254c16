/** The body of every reply that is not a success. The message is written for the user. */
export interface ErrorReply {
  message: string;
  /** Set where the app does more than show the message. */
  code?: string;
}

/** The status that answers a change whose schema version the server cannot read. */
export const STATUS_UPDATE_NEEDED = 426;
