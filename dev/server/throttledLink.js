// One direction of a slow link. Its connections share the bandwidth equally.

const TICK_MS = 10;
// After a close, the sender's kernel still delivers what its socket buffer holds.
const SOCKET_BUFFER_BYTES = 64 * 1024;

export function createThrottledLink() {
  const backlogsBySocket = new Map();
  let bytesPerMs = Infinity;

  function transmitBacklogs(previousTickAt) {
    const tickAt = performance.now();
    const shareBytes = Math.ceil(((tickAt - previousTickAt) * bytesPerMs) / backlogsBySocket.size);
    for (const [socket, backlog] of backlogsBySocket) {
      socket.write(backlog.bytes.subarray(0, shareBytes));
      backlog.bytes = backlog.bytes.subarray(shareBytes);
      if (backlog.bytes.length > 0 && !socket.destroyed) continue;
      backlogsBySocket.delete(socket);
      if (backlog.isEnded) socket.end();
    }
    if (backlogsBySocket.size > 0) setTimeout(transmitBacklogs, TICK_MS, tickAt);
  }

  return {
    setBandwidth(bitsPerSecond) {
      bytesPerMs = bitsPerSecond / 8 / 1000;
    },

    write(socket, chunk) {
      const backlog = backlogsBySocket.get(socket);
      if (backlog) {
        backlog.bytes = Buffer.concat([backlog.bytes, chunk]);
      } else if (bytesPerMs === Infinity) {
        socket.write(chunk);
      } else {
        if (backlogsBySocket.size === 0) setTimeout(transmitBacklogs, TICK_MS, performance.now());
        backlogsBySocket.set(socket, { bytes: chunk, isEnded: false });
      }
    },

    end(socket) {
      const backlog = backlogsBySocket.get(socket);
      if (!backlog) return socket.end();
      backlog.bytes = backlog.bytes.subarray(0, SOCKET_BUFFER_BYTES);
      backlog.isEnded = true;
    },
  };
}
