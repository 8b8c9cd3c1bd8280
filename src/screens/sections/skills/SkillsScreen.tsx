import { compact, uniqWith } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TextPromptDialog } from '../../../components/overlays/TextPromptDialog';
import { convertEmptyToNull, createLineSchema } from '../../../domain/forms/textSchemas';
import { MAX_LENGTH } from '../../../domain/limits';
import { SKILLS_SECTION } from '../../../domain/resume/listSections';
import { isSameName } from '../../../domain/text/isSameName';
import { QuickAddScreen } from '../quickAdd/QuickAddScreen';
import { RenameItemDialog } from '../quickAdd/RenameItemDialog';
import { useItemList } from '../shared/useItemList';
import { SkillRow } from './SkillRow';

const groupSchema = createLineSchema();

export function SkillsScreen(): ReactNode {
  const list = useItemList(SKILLS_SECTION);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [openDialog, setOpenDialog] = useState<'rename' | 'group' | null>(null);
  const expandedSkill = list.items.find(({ id }) => id === expandedId);

  function toggleRow(skillId: string): void {
    Keyboard.dismiss();
    setExpandedId(skillId === expandedId ? null : skillId);
  }

  return (
    <QuickAddScreen
      list={list}
      placeholder="e.g. Excel, Negotiation"
      hint="Tap to set a level"
      renderItem={(skill, dragHandle) => (
        <SkillRow
          list={list}
          skill={skill}
          isExpanded={skill.id === expandedId}
          dragHandle={dragHandle}
          onToggle={() => toggleRow(skill.id)}
          onRename={() => setOpenDialog('rename')}
          onEditGroup={() => setOpenDialog('group')}
        />
      )}
    >
      {expandedSkill && openDialog === 'rename' && (
        <RenameItemDialog
          list={list}
          item={expandedSkill}
          onSave={(name) => list.updateItem({ ...expandedSkill, name })}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {expandedSkill && openDialog === 'group' && (
        <TextPromptDialog
          title="Skill group"
          label="Group"
          initialText={expandedSkill.group ?? ''}
          placeholder="e.g. Tools"
          helperText="Leave empty for no group"
          suggestions={uniqWith(compact(list.items.map(({ group }) => group)), isSameName)}
          characterLimit={MAX_LENGTH.singleLine}
          schema={groupSchema}
          onSave={(group) => list.updateItem({ ...expandedSkill, group: convertEmptyToNull(group) })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </QuickAddScreen>
  );
}
