import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { SPACE } from 'theme';
import {
  countCharacters,
  normaliseLine,
  normaliseParagraphs,
} from 'utils/userText';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { DialogFrame } from './DialogFrame';
import { Notice } from './Notice';
import { TextField } from './TextField';

interface Props extends PropsWithChildren {
  title: string;
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  maxLength: number;
  isMultiline?: boolean;
  submitLabel: string;
  /** Disables submitting, and says why. */
  blockedMessage?: string;
  /** Receives normalised text of 1 to `maxLength` characters. If it rejects, the text stays. */
  onSubmit: (text: string) => Promise<unknown>;
  /** Called after a successful submit and after a cancel. */
  onClose: () => void;
}

/** Edits one piece of text. Mount it to show it; `children` appear below the buttons. */
export function TextEntryDialog({
  title,
  fieldLabel,
  placeholder = fieldLabel,
  initialText = '',
  maxLength,
  isMultiline = false,
  submitLabel,
  blockedMessage,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<
    'editing' | 'failed' | 'confirmingDiscard'
  >('editing');
  const { isRunning: isSaving, runExclusive } = useExclusiveAction();
  const normalisedText = isMultiline
    ? normaliseParagraphs(text)
    : normaliseLine(text);
  const characterCount = countCharacters(normalisedText);
  const isTooLong = characterCount > maxLength;
  const canSubmit = characterCount > 0 && !isTooLong && !blockedMessage;
  const isConfirmingDiscard = status === 'confirmingDiscard';

  function changeText(newText: string): void {
    setText(newText);
    setStatus('editing');
  }

  function submitText(): void {
    if (!canSubmit) return;
    setStatus('editing');
    void runExclusive(() =>
      onSubmit(normalisedText).then(onClose, () => setStatus('failed')),
    );
  }

  function requestClose(): void {
    if (normalisedText === initialText) onClose();
    else setStatus('confirmingDiscard');
  }

  return (
    <DialogFrame title={title} onDismiss={requestClose}>
      <TextField
        autoFocus
        label={fieldLabel}
        placeholder={placeholder}
        value={text}
        multiline={isMultiline}
        onChangeText={changeText}
        onSubmitEditing={isMultiline ? undefined : submitText}
        errorMessage={isTooLong ? t('common.tooLong', { maxLength }) : null}
      />
      <AppText variant='footnote' colour='secondaryText' style={styles.counter}>
        {t('common.characterCount', { characterCount, maxLength })}
      </AppText>
      {(blockedMessage || status === 'failed') && (
        <Notice tone='error' title={blockedMessage ?? t('errors.saveFailed')} />
      )}
      {isConfirmingDiscard && (
        <Notice tone='caution' title={t('common.unsavedText')} />
      )}
      <View style={styles.actions}>
        <ActionButton
          label={t(isConfirmingDiscard ? 'common.discard' : 'common.cancel')}
          variant={isConfirmingDiscard ? 'destructive' : 'secondary'}
          isThrottled
          onPress={isConfirmingDiscard ? onClose : requestClose}
          style={styles.action}
        />
        <ActionButton
          label={submitLabel}
          isDisabled={!canSubmit}
          isBusy={isSaving}
          isThrottled
          onPress={submitText}
          style={styles.action}
        />
      </View>
      {children}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', marginTop: -SPACE.x1 },
  actions: { flexDirection: 'row', gap: SPACE.x2 },
  action: { flex: 1 },
});
