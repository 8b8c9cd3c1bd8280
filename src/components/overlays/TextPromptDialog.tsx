import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { playHaptic } from '../../services/playHaptic';
import { AppButton } from '../controls/AppButton';
import { AppChip } from '../controls/AppChip';
import { ChipRow } from '../controls/ChipRow';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';

interface TextPromptDialogProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'helperText' | 'characterLimit'
> {
  title: string;
  initialText: string;
  /** Shown as chips that fill the field. */
  suggestions?: string[];
  schema: z.ZodType<string, string>;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one line of text. */
export function TextPromptDialog(props: TextPromptDialogProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <TextPromptCard {...props} />
    </Overlay>
  );
}

/** Holds the text inside the portal, as `Overlay` requires. */
function TextPromptCard({
  title,
  initialText,
  suggestions = [],
  schema,
  onSave,
  onClose,
  ...fieldProps
}: TextPromptDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function handleSave(): void {
    setIsSubmitted(true);
    if (!result.success) return playHaptic('error');
    onClose();
    onSave(result.data);
  }

  const actions = (
    <>
      <AppButton variant="text" label="Cancel" onPress={onClose} />
      <AppButton label="Save" onPress={handleSave} />
    </>
  );
  return (
    <DialogCard title={title} actions={actions}>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        isCounterAlwaysVisible
        value={text}
        errorMessage={isSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <AppChip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => setText(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </DialogCard>
  );
}
