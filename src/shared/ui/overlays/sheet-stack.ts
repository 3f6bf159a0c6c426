import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetRequest<Result> {
  title: string;
  /** `close` ends the sheet without a question, and gives `raiseSheet` its result. */
  content(close: (result?: Result) => void): ReactNode;
}

export interface OpenSheet {
  id: number;
  title: string;
  content: ReactNode;
  isClosing: boolean;
  close(): void;
}

export const SHEET_CLOSING_MS = 200;

export const useSheetStack = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Present inside a sheet. A form tells it whether closing would lose what was typed. */
export const SheetContext = createContext<{ setHasUnsavedInput(value: boolean): void } | null>(
  null,
);

let lastId = 0;

/** Shows a bottom sheet over any that are open. It resolves to undefined where it is dismissed. */
export function raiseSheet<Result = void>({
  title,
  content,
}: SheetRequest<Result>): Promise<Result | undefined> {
  const change = (update: (sheets: OpenSheet[]) => OpenSheet[]): void =>
    useSheetStack.setState(({ sheets }) => ({ sheets: update(sheets) }));
  // A double tap opens one sheet.
  if (useSheetStack.getState().sheets.some((sheet) => sheet.title === title && !sheet.isClosing)) {
    return Promise.resolve(undefined);
  }
  const id = ++lastId;
  Keyboard.dismiss();

  return new Promise((resolve) => {
    const close = (result?: Result): void => {
      Keyboard.dismiss();
      change((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
      );
      setTimeout(
        () => change((sheets) => sheets.filter((sheet) => sheet.id !== id)),
        SHEET_CLOSING_MS,
      );
      resolve(result);
    };
    change((sheets) => [
      ...sheets,
      { id, title, content: content(close), isClosing: false, close: () => close() },
    ]);
  });
}
