import { createContext, useContext } from 'react';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'gold' | 'danger';
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation>(async () => false);

/**
 * Returns a function that opens a dialog and resolves to true when the user confirms.
 * Close any Sheet first: iOS cannot present the dialog above one.
 */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}
