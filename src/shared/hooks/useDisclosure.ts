import {useMemo, useState} from 'react';

/** Open state for a sheet. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false)}),
    [isOpen],
  );
}
