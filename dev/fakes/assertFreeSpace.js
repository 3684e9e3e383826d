export const assertFreeSpace = (state, byteCount) => {
  const {freeBytes} = state.get();
  if (byteCount > freeBytes) {
    throw new Error(
      `ENOSPC: byteCount ${byteCount} exceeds freeBytes ${freeBytes}`,
    );
  }
};
