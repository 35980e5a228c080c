import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions';

onInit(() => {
  initializeApp();
});

// The callables that take no injected dependency. Every entry point exports them.
export { deleteAccount } from './account/deleteAccount';
export { initializeAccount } from './account/initializeAccount';
export { claimPoints } from './points/claimPoints';
export { spendPoints } from './points/spendPoints';
export { submitReading } from './readings/submitReading';
