import type { View } from 'react-native';

export type Area = 'bank' | 'row';

export interface Point {
  x: number;
  y: number;
}

/** Where each tile is drawn, so that it can fly from one area to the other and the focus can follow. */
export class TilePlaces {
  private readonly views = { bank: new Map<number, View | null>(), row: new Map<number, View | null>() };
  private departure?: Point & { tile: number };

  register(area: Area, tile: number, view: View | null): void {
    this.views[area].set(tile, view);
  }

  viewOf(area: Area, tile: number | undefined): View | null | undefined {
    return tile === undefined ? undefined : this.views[area].get(tile);
  }

  depart(area: Area, tile: number): void {
    const point = this.pointOf(area, tile);
    this.departure = point && { tile, x: point.x, y: point.y };
  }

  /** How far away the tile set off, if it has just left the other area. */
  arrive(area: Area, tile: number): Point | undefined {
    const { departure } = this;
    if (departure?.tile !== tile) return undefined;
    this.departure = undefined;
    const point = this.pointOf(area, tile);
    return point && { x: departure.x - point.x, y: departure.y - point.y };
  }

  private pointOf(area: Area, tile: number): Point | undefined {
    return this.viewOf(area, tile)?.getBoundingClientRect?.();
  }
}
