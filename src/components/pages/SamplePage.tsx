import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SAMPLE_PAGE_SOURCES } from '../../../assets/templates/samplePageSources';
import { PageFrame } from './PageFrame';

interface SamplePageProps {
  /** A template ID, or `cover-letter`. */
  name: string;
  width: number;
}

/** A bundled picture of a sample page. It needs no web view. */
export function SamplePage({ name, width }: SamplePageProps): ReactNode {
  return (
    <PageFrame width={width}>
      <Image source={SAMPLE_PAGE_SOURCES[name]} style={StyleSheet.absoluteFill} />
    </PageFrame>
  );
}
