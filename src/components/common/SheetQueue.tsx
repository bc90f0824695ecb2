import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';

const FirstSheetIdContext = createContext<string | undefined>(undefined);
const SetSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {
  throw new Error('A Sheet must be rendered inside a SheetQueue');
});

/**
 * Presents the sheets among `children` one at a time, in the order of their requests. iOS drops a
 * modal that is presented beside another one, and a modal would cover a sheet with `isAtRoot`.
 */
export function SheetQueue({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <FirstSheetIdContext value={sheetIds[0]}>{children}</FirstSheetIdContext>
    </SetSheetIdsContext>
  );
}

/** Keeps a sheet in the queue while `isQueued`, and returns whether it is the first one. */
export function useIsFirstSheet(isQueued: boolean): boolean {
  const sheetId = useId();
  const setSheetIds = use(SetSheetIdsContext);
  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    setSheetIds(sheetIds => [...sheetIds, sheetId]);
    return () => setSheetIds(sheetIds => sheetIds.filter(id => id !== sheetId));
  }, [isQueued, setSheetIds, sheetId]);
  return use(FirstSheetIdContext) === sheetId;
}
