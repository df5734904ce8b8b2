export type ComputersErrorCode =
  | 'agentActionFailed'
  | 'agentActionUnsupported'
  | 'agentCertificateChanged'
  | 'agentCommandsDisabled'
  | 'agentNotPaired'
  | 'agentOutcomeUnknown'
  | 'agentRateLimited'
  | 'agentSecretRejected'
  | 'agentUnexpectedReply'
  | 'agentUnreachable'
  | 'duplicateComputer';
