import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface TileGridProps {
  columnCount: number;
  /** Each child fills its cell if it has `flex-1`. */
  children: ReactNode;
}

/** Equal columns. Five across use a gap of 4, so they keep 64 points each on a 360-point screen. */
export function TileGrid({ columnCount, children }: TileGridProps): ReactElement {
  const tiles = Children.toArray(children);
  const columns = Array.from({ length: columnCount }, (_, column) => column);
  const rows = Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, row) => row);
  return (
    <View className="gap-2">
      {rows.map((row) => (
        <View key={row} className={`flex-row ${columnCount >= 5 ? 'gap-1' : 'gap-2'}`}>
          {columns.map((column) => (
            <View key={column} className="flex-1 flex-row">
              {tiles[row * columnCount + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
