import { type ReactElement, useState } from 'react';
import type { StorageServices } from '../../src/services/storage/documentStorage';
import { SEED_PRESETS } from '../seed/seedPresets';
import { type SeedData, writeSeedData } from '../seed/writeSeedData';
import { type StandInModes, standInModesSchema } from '../standInModes';
import { localStorageMap } from './localStorageMap';
import { loadModes, saveModes } from './previewStorage';

const MODE_LABELS: Record<keyof StandInModes, string> = {
  keyValueStore: 'Key-value store',
  fileStore: 'Files',
  cameraPermission: 'Camera',
  galleryPermission: 'Gallery',
  imageProcessor: 'Image processor',
  layoutEngine: 'Layout engine',
  pdfPrinter: 'PDF printer',
  shareSheet: 'Share sheet',
  saveDialog: 'Save dialog',
  mailComposer: 'Mail composer',
  ads: 'Ads',
};

interface DevPanelProps {
  services: StorageServices;
  isInitiallyOpen?: boolean;
  onModesChange: () => void;
}

function SeedButtons({ services }: Pick<DevPanelProps, 'services'>): ReactElement {
  async function loadSeedData(seedData: SeedData): Promise<void> {
    await writeSeedData(services, seedData);
    location.assign('/');
  }

  function resetPreview(): void {
    localStorage.clear();
    location.assign('/');
  }

  return (
    <fieldset>
      <legend>Seed data</legend>
      {SEED_PRESETS.map(({ label, createSeedData }) => (
        <button key={label} onClick={() => loadSeedData(createSeedData())}>
          {label}
        </button>
      ))}
      <button onClick={resetPreview}>Reset to a fresh install</button>
    </fieldset>
  );
}

function ModeSelects({ onModesChange }: Pick<DevPanelProps, 'onModesChange'>): ReactElement {
  function changeMode(name: keyof StandInModes, mode: string): void {
    saveModes(localStorageMap, { ...loadModes(localStorageMap), [name]: mode });
    onModesChange();
  }

  const modes = loadModes(localStorageMap);
  return (
    <fieldset>
      <legend>Stand-in modes</legend>
      {standInModesSchema.keyof().options.map((name) => (
        <label key={name}>
          {MODE_LABELS[name]}
          <select name={name} defaultValue={modes[name]} onChange={(event) => changeMode(name, event.target.value)}>
            {standInModesSchema.shape[name].unwrap().options.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  );
}

/** Its controls are mounted only while it is open, so that queries by label or text match only the app. */
export function DevPanel({ services, isInitiallyOpen = false, onModesChange }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <details className="dev-panel" open={isOpen} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>Dev panel</summary>
      {isOpen && <SeedButtons services={services} />}
      {isOpen && <ModeSelects onModesChange={onModesChange} />}
    </details>
  );
}
