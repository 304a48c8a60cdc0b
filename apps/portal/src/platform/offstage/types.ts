import type { ReactNode } from 'react';

export interface OffstageProps {
  children: ReactNode;
}
