import { useState, type ReactNode } from 'react';
import { PickerField } from '../../components/forms/PickerField';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { NEW_TEXT_ID, NO_LETTER_ID } from '../../domain/coverLetter/emailForm';

const NO_LETTER_OPTION = { value: NO_LETTER_ID, label: 'No cover letter', description: 'Send the resume alone' };
const NEW_TEXT_OPTION = { value: NEW_TEXT_ID, label: 'New text', description: 'Write one for this email only' };

interface LetterSelectorProps {
  coverLetters: CoverLetter[];
  letterId: string;
  onChange: (letterId: string) => void;
}

export function LetterSelector({ coverLetters, letterId, onChange }: LetterSelectorProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const savedOptions = coverLetters.map(({ id, title, company }) => ({
    value: id,
    label: title,
    description: company ? `Saved letter for ${company}` : 'Saved letter',
  }));
  const options = [...savedOptions, NEW_TEXT_OPTION, NO_LETTER_OPTION];
  const selectedOption = options.find(({ value }) => value === letterId) ?? NO_LETTER_OPTION;

  return (
    <>
      <PickerField
        label="Letter"
        text={selectedOption.label}
        placeholder=""
        icon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Choose a letter"
          options={options}
          value={selectedOption.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
