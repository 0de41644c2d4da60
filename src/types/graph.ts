import type { Entity, NoteSummary } from './note';

/** `key` stays the same for a note or a name, even across a rebuilt index. */
export type Dot = { key: number } & (
  { note: NoteSummary; hub?: undefined } | { hub: Entity & { noteCount: number }; note?: undefined }
);

/** Two places in the list of dots. */
export type Edge = readonly [number, number];

export interface GraphContents {
  /** The hubs, largest first, then the notes, newest first. */
  dots: Dot[];
  edges: Edge[];
}

export type Point = [x: number, y: number, z: number];

export interface Sky extends GraphContents {
  /** Each dot's place, within a ball of radius 1. */
  points: Point[];
}

export interface Camera {
  /** In radians. */
  yaw: number;
  pitch: number;
  zoom: number;
  /** How far the graph's middle stands from the frame's, in points. */
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}
