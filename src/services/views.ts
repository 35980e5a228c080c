import type { ReactElement, ReactNode } from 'react';

/** A position in fractions of the view's width and height. */
type Point = { x: number; y: number };

/** A childless linear gradient that fills its parent. */
export type GradientProps = {
  colors: string[];
  start: Point;
  end: Point;
  locations?: number[];
};

/** A modal bottom sheet whose children scroll. */
export type SheetContainerProps = {
  isOpen: boolean;
  onClose: () => void;
  /** 'half' opens at about half the screen height and can be expanded. */
  size: 'half' | 'full';
  backgroundColor: string;
  cornerRadius: number;
  header: ReactElement;
  children: ReactNode;
};
