import { useState, type ReactNode } from 'react';
import type { IconName } from '../../components/AppIcon';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { buildExportActions } from '../../components/overlays/buildExportActions';
import type { ExportFormat } from '../../formats/serializeResume';
import type { ExportMethod } from '../../hooks/useFileExport';

interface FormatOption {
  format: ExportFormat;
  name: string;
  icon: IconName;
  description: string;
}

const FORMAT_OPTIONS: FormatOption[] = [
  { format: 'docx', name: 'Word', icon: 'file-word-outline', description: 'An editable file for recruiters' },
  { format: 'txt', name: 'plain text', icon: 'text-box-outline', description: 'To paste into application forms' },
  { format: 'json', name: 'JSON Resume', icon: 'code-json', description: 'To open in other resume tools' },
];

interface PreviewMenuProps {
  title: string;
  onChangeTemplate: () => void;
  onExport: (method: ExportMethod, format: ExportFormat) => void;
  onClose: () => void;
}

export function PreviewMenu({ title, onChangeTemplate, onExport, onClose }: PreviewMenuProps): ReactNode {
  const [selectedOption, setSelectedOption] = useState<FormatOption>();

  if (selectedOption) {
    return (
      <ActionSheet
        title={`Export as ${selectedOption.name}`}
        subtitle="Your text, without the photo, signature or hidden items."
        actions={buildExportActions((method) => onExport(method, selectedOption.format))}
        onClose={onClose}
      />
    );
  }

  const formatActions = FORMAT_OPTIONS.map((option) => ({
    icon: option.icon,
    label: `Export as ${option.name}`,
    description: option.description,
    keepsMenuOpen: true,
    onPress: () => setSelectedOption(option),
  }));
  return (
    <ActionSheet
      title={title}
      actions={[
        {
          icon: 'view-dashboard-outline',
          label: 'Change template',
          description: 'Your content stays the same',
          onPress: onChangeTemplate,
        },
        ...formatActions,
      ]}
      onClose={onClose}
    />
  );
}
