import { useState, type ReactNode } from 'react';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import type { Hobby } from '../../../domain/resume/itemSchemas';
import { HOBBIES_SECTION } from '../../../domain/resume/listSections';
import { ItemMenu } from '../lists/ItemMenu';
import { NameRow } from '../quickAdd/NameRow';
import { QuickAddScreen } from '../quickAdd/QuickAddScreen';
import { RenameItemDialog } from '../quickAdd/RenameItemDialog';
import { useItemList } from '../shared/useItemList';

export function HobbiesScreen(): ReactNode {
  const list = useItemList(HOBBIES_SECTION);
  const [menuHobby, setMenuHobby] = useState<Hobby | null>(null);
  const [editedHobby, setEditedHobby] = useState<Hobby | null>(null);

  return (
    <QuickAddScreen
      list={list}
      placeholder="e.g. Trail running, Chess"
      renderItem={(hobby, dragHandle) => (
        <NameRow name={hobby.text} isHidden={hobby.isHidden} onPress={() => setEditedHobby(hobby)}>
          <AppIconButton icon="dots-vertical" label={`Actions for ${hobby.text}`} onPress={() => setMenuHobby(hobby)} />
          {dragHandle}
        </NameRow>
      )}
    >
      {menuHobby && (
        <ItemMenu list={list} item={menuHobby} onEdit={setEditedHobby} onClose={() => setMenuHobby(null)} />
      )}
      {editedHobby && (
        <RenameItemDialog
          list={list}
          item={editedHobby}
          onSave={(text) => list.updateItem({ ...editedHobby, text })}
          onClose={() => setEditedHobby(null)}
        />
      )}
    </QuickAddScreen>
  );
}
