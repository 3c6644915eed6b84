// Holds the lock from each request of a gRPC Listen stream, and its end, until the emulator answers.

import { finished } from 'node:stream/promises';

import { noop } from 'es-toolkit/function';
import protobuf from 'protobufjs';

// The fields of google.firestore.v1 that identify a request and its answer.
const { root } = protobuf.parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest { Target add_target = 2; int32 remove_target = 3; }
  message TargetChange { int32 type = 1; repeated int32 target_ids = 2; }
  message ListenResponse { TargetChange target_change = 2; }
`);
const ListenRequest = root.lookupType('ListenRequest');
const ListenResponse = root.lookupType('ListenResponse');
const CHANGE_TYPES = { noChange: 0, remove: 2, current: 3 };

// A compression flag and a 32-bit message length.
const FRAME_HEADER_BYTES = 5;

/** Calls `onFrame(frame, message)` for each gRPC frame of `stream`. */
function readFrames(stream, messageType, onFrame) {
  let bytes = Buffer.alloc(0);
  stream.on('data', (chunk) => {
    bytes = Buffer.concat([bytes, chunk]);
    while (bytes.length >= FRAME_HEADER_BYTES) {
      const frameLength = FRAME_HEADER_BYTES + bytes.readUInt32BE(1);
      if (bytes.length < frameLength) return;
      const frame = bytes.subarray(0, frameLength);
      bytes = bytes.subarray(frameLength);
      onFrame(frame, messageType.decode(frame.subarray(FRAME_HEADER_BYTES)));
    }
  });
}

function encodeRequestFrame(request) {
  const message = ListenRequest.encode(request).finish();
  const header = Buffer.alloc(FRAME_HEADER_BYTES);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

export function forwardListenRequests(clientStream, emulatorStream, lock) {
  const activeTargetIds = new Set();
  const emulatorEnded = finished(emulatorStream, { writable: false }).catch(noop);
  let pendingRequest = null;

  function handleTargetChange({ type, targetIds }) {
    if (type === CHANGE_TYPES.remove) {
      for (const targetId of targetIds) activeTargetIds.delete(targetId);
    } else if (type === CHANGE_TYPES.current) {
      for (const targetId of targetIds) activeTargetIds.add(targetId);
    }
    if (pendingRequest === null) return;

    // An addition ends with the snapshot after CURRENT, or with REMOVE when the rules deny it.
    const { targetId, isAddition, resolve } = pendingRequest;
    const isAdded = isAddition && type === CHANGE_TYPES.noChange && activeTargetIds.has(targetId);
    const isRemoved = type === CHANGE_TYPES.remove && targetIds.includes(targetId);
    if (isAdded || isRemoved) resolve();
  }

  async function sendRequest(frame, { addTarget, removeTarget }) {
    if (!emulatorStream.writable) return;
    emulatorStream.write(frame);
    const isAddition = addTarget !== null;
    const targetId = isAddition ? addTarget.targetId : removeTarget;
    // The emulator does not answer the removal of a target that it has removed itself.
    if (!isAddition && !activeTargetIds.has(targetId)) return;
    const answered = new Promise((resolve) => {
      pendingRequest = { targetId, isAddition, resolve };
    });
    await Promise.race([answered, emulatorEnded]);
    pendingRequest = null;
  }

  // The emulator keeps the targets of an ended stream, and fails a later commit that denies one.
  async function endStream() {
    for (const removeTarget of [...activeTargetIds]) {
      const request = ListenRequest.create({ removeTarget });
      await sendRequest(encodeRequestFrame(request), request);
    }
    emulatorStream.end();
    await emulatorEnded;
  }

  readFrames(emulatorStream, ListenResponse, (frame, { targetChange }) => {
    if (targetChange !== null) handleTargetChange(targetChange);
  });

  readFrames(clientStream, ListenRequest, (frame, request) => {
    lock.runTargetChange(() => sendRequest(frame, request));
  });
  finished(clientStream, { writable: false })
    .catch(noop)
    .then(() => lock.runTargetChange(endStream));
}
