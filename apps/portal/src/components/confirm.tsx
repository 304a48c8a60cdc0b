import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/**
 * Asks a yes-or-no question in the app's own dialog, since `Alert` does nothing on the web.
 * Not for use while another dialog or a sheet is open: iOS presents only one at a time.
 */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean) => (): void => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          open
          title={asked.title}
          onClose={answer(false)}
          footer={
            <ButtonRow
              buttons={[
                {
                  label: asked.cancelLabel ?? t('action.cancel'),
                  variant: 'secondary',
                  onPress: answer(false),
                },
                {
                  label: asked.confirmLabel,
                  variant: asked.danger ? 'danger' : 'primary',
                  onPress: answer(true),
                },
              ]}
            />
          }
        >
          <Text tone="quiet">{asked.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
