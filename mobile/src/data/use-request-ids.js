import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

function createRequestIds() {
  const idsByInput = new Map();
  return {
    getRequestId(input) {
      const key = JSON.stringify(input);
      if (!idsByInput.has(key)) idsByInput.set(key, randomUUID());
      return idsByInput.get(key);
    },
    clearRequestId: (input) => idsByInput.delete(JSON.stringify(input)),
  };
}

/**
 * Returns `{ getRequestId(input), clearRequestId(input) }`. An equal `input` keeps its id until it
 * is cleared, so that a retry after a lost answer creates no second record.
 */
export function useRequestIds() {
  return useState(createRequestIds)[0];
}
