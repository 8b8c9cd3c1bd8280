import { useFieldArray } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { setFieldValue } from '../../../../components/forms/setFieldValue';
import type { FormOf } from '../../../../components/forms/useSchemaForm';
import { useUndoSnackbar } from '../../../../components/forms/useUndoSnackbar';
import type { MoveHandler } from '../../../../components/lists/buildMoveActions';
import { normalizeBullet, type ExperienceFormSchema } from '../../../../domain/forms/experienceForm';
import { MAX_COUNT } from '../../../../domain/limits';
import { splitBullets } from '../../../../domain/text/splitBullets';

interface BulletList {
  bulletKeys: string[];
  isFull: boolean;
  addBullet: () => void;
  /** Handles Return: continues in a blank bullet after the one at `index`. */
  startNextBullet: (index: number) => void;
  /** Handles `text` with line breaks: its first line stays at `index`, and the others become bullets after it. */
  splitBullet: (index: number, text: string) => void;
  moveBullet: MoveHandler;
  deleteBullet: (index: number) => void;
}

export function useBulletList(form: FormOf<ExperienceFormSchema>): BulletList {
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name: 'details' });
  const offerUndo = useUndoSnackbar();
  const isFull = fields.length >= MAX_COUNT.details;

  function isBlank(index: number): boolean {
    return form.getValues('details')[index]?.text.trim() === '';
  }

  function setBulletText(index: number, text: string): void {
    setFieldValue(form, `details.${index}.text`, text);
  }

  function startNextBullet(index: number): void {
    if (isBlank(index + 1)) form.setFocus(`details.${index + 1}.text`);
    else if (isBlank(index) || isFull) Keyboard.dismiss();
    else insert(index + 1, { text: '' });
  }

  function splitBullet(index: number, text: string): void {
    const [firstLine = '', ...otherLines] = splitBullets(text);
    if (otherLines.length === 0) {
      setBulletText(index, normalizeBullet(text));
      startNextBullet(index);
      return;
    }
    const newBullets = otherLines.map((line) => ({ text: line }));
    setBulletText(index, firstLine);
    insert(index + 1, newBullets, { focusIndex: index + newBullets.length });
  }

  function deleteBullet(index: number): void {
    const text = form.getValues(`details.${index}.text`);
    remove(index);
    if (text) offerUndo('Bullet deleted', () => insert(index, { text }, { shouldFocus: false }));
  }

  return {
    bulletKeys: fields.map(({ id }) => id),
    isFull,
    addBullet: () => append({ text: '' }),
    startNextBullet,
    splitBullet,
    moveBullet: move,
    deleteBullet,
  };
}
