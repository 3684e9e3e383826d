export const DEFAULT_LIMITS = {
  otpTtlSeconds: 5 * 60,
  otpMaxAttempts: 5,
  otpResendSeconds: 30,
  otpCodesPerPhonePerHour: 10,
  // Requests and verifications together, sized for a branch that shares one address.
  otpCallsPerAddressPerHour: 1000,
  accessTokenTtlSeconds: 60 * 60,
  refreshTokenTtlSeconds: 90 * 24 * 60 * 60,
  staffTokenTtlSeconds: 12 * 60 * 60,
  syncPageSize: 100,
};
