/** Every code has a string under `errors` in the locales. The engine uses the same names. */
export type ErrorCode =
  | GeneralErrorCode
  | StorageErrorCode
  | ConnectionErrorCode
  | KeyErrorCode
  | SftpErrorCode
  | TransferErrorCode
  | SudoErrorCode
  | ForwardErrorCode;

type GeneralErrorCode = "cancelled" | "badRequest" | "internal";

type StorageErrorCode =
  /** A later release of Whelk wrote the data, so this one must not write over it. */
  "newerFormat" | "credentialUnavailable" | "localDiskFull" | "localFileFailed";

type ConnectionErrorCode =
  | "hostNotFound"
  /** There is no route, or no answer came in time. */
  | "unreachable"
  | "connectionRefused"
  /** The port answered with something other than SSH. */
  | "notSsh"
  | "noCommonAlgorithm"
  /** The server showed another host key when keys were exchanged again. */
  | "hostKeyChanged"
  /** Known hosts lists the server's key, or the authority that signed it, as revoked. */
  | "hostKeyRevoked"
  /** The host was trusted through an authority, and now shows no valid certificate from it. */
  | "hostNotCertified"
  | "passwordChangeRequired"
  /** The server ended the sign-in, as it does after too many failures. */
  | "authFailed"
  /** Whelk ended the sign-in after three refusals. */
  | "tooManyFailures"
  /** A connection that may not prompt has come to a question for the user. */
  | "needsAnswer"
  | "connectionLost"
  /** The server has gone silent, and the connection is still open. */
  | "stalled"
  /** Whelk itself ended the connection. */
  | "closed"
  /** The server allows no further channel on this connection. */
  | "noChannel"
  | "shellRefused"
  | "jumpLoop"
  | "jumpHostMissing";

type KeyErrorCode = "passphraseNeeded" | "wrongPassphrase" | "keyUnsupported" | "keyInvalid";

type SftpErrorCode =
  | "sftpUnavailable"
  /** A login script printed text into the SFTP stream. */
  | "sftpNoise"
  | "sftpMalformed"
  /** The server's process ended, and the connection did not. The next call starts another, unless it was a `launch`. */
  | "sftpEnded"
  /** The host was edited, and no longer leads to where the file or folder was chosen. */
  | "otherServer"
  /** The launch command prompted, and there was no secret to give. */
  | "secretNeeded"
  /** The launch command prompted again. */
  | "secretRefused"
  | "notFound"
  | "permissionDenied"
  | "alreadyExists"
  | "directoryNotEmpty"
  | "notRegularFile"
  | "symlinkOverTarget"
  /** A move or copy would put an entry inside itself, onto itself, or onto a folder that holds it. */
  | "intoItself"
  /** The path holds a control character or a byte that is not text, or belongs to Windows. */
  | "pathNotTypable"
  /** The account has no shell, or its shell sees other files than SFTP does. */
  | "notInShell"
  | "tooLarge"
  | "remoteDiskFull"
  /** The server refused and gave no cause. */
  | "remoteFailure"
  | "sourceChanged";

type TransferErrorCode =
  /** The device no longer has the file or folder that was picked for an upload. */
  "pickAgain" | "folderTooLarge" | "zipTooLarge" | "symlinkNotFollowed";

export type SudoErrorCode = "sudoMissing" | "sudoNoSftpServer" | "sudoNotAllowed" | "sudoNoCommands";

export type ForwardErrorCode =
  | "portInUse"
  /** The server will not listen, and does not say whether the port is taken or forwarding is off. */
  | "remoteBindRefused"
  | "forwardingForbidden"
  | "destinationRefused"
  /** A connection was reset, since too many had data waiting that their programs did not read. */
  | "tooManyPaused";
