import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from 'hooks/common/useStore';
import { deleteAccount } from 'store/account/accountThunks';

export function useAccountDeletion(): {
  isDeleting: boolean;
  errorMessage: string | null;
  startDeletion(): Promise<void>;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(null);
    const result = await dispatch(deleteAccount());
    if (result === 'deleted') return;
    setIsDeleting(false);
    setErrorMessage(
      t(
        result === 'no_connection'
          ? 'errors.noConnection'
          : 'errors.unexpected',
      ),
    );
  }

  return { isDeleting, errorMessage, startDeletion };
}
