import { useState } from 'react';

export interface OpenRowProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** Keeps at most one row of a list swiped open. Returns the props for the row `id`. */
export function useOpenRow(): (id: string) => OpenRowProps {
  const [openId, setOpenId] = useState<string | null>(null);
  return (id) => ({
    isOpen: id === openId,
    onOpenChange: (isOpen) =>
      setOpenId((currentId) => {
        if (isOpen) return id;
        return currentId === id ? null : currentId;
      }),
  });
}
