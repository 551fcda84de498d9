import {
  StyleSheet,
  Text,
  View,
  type TextProps,
  type ViewStyle,
} from 'react-native';

import {
  CARD_COLUMN_COUNTS,
  getBodySize,
  getSlotSize,
  HEADER_GAP,
  HEADER_HEIGHT,
  MARGIN,
  MAX_STORY_PICTURE_HEIGHT,
  ROW_GAP,
  TILE_GAP,
} from '../../domain/print/geometry';
import {paginateEntries, type PrintLayout} from '../../domain/print/layouts';
import {PAPER_SIZES, type Paper, type Size} from '../../domain/print/paper';
import {LAYOUT_COLORS, PRINT_COLORS} from '../../domain/print/stylesheet';
import type {Entry, Item} from '../../domain/records';
import {pictureColors} from '../../styles/palettes';
import {fontFamilies} from '../../styles/typography';
import {Picture} from '../Picture';

interface SheetPreviewProps {
  /** Must have at least one entry. */
  item: Item;
  layout: PrintLayout;
  paper: Paper;
  height: number;
}

/** A miniature of the first sheet: laid out in points, as the PDF is, and then scaled down. */
export function SheetPreview({item, layout, paper, height}: SheetPreviewProps) {
  const paperSize = PAPER_SIZES[paper];
  const scale = height / paperSize.height;
  const [entries] = paginateEntries(layout, item.entries);
  const size = getSlotSize(layout, entries.length, getBodySize(paperSize));

  return (
    <View
      aria-hidden
      style={[styles.frame, {width: paperSize.width * scale, height}]}>
      <View style={[styles.sheet, paperSize, {transform: [{scale}]}]}>
        <View
          style={[styles.header, {borderColor: LAYOUT_COLORS[layout].accent}]}>
          <SheetText numberOfLines={1}>{item.title}</SheetText>
        </View>
        <View style={[styles.slots, getArrangement(layout, size)]}>
          {entries.map((entry, index) => (
            <Slot
              key={entry.id}
              entry={entry}
              number={index + 1}
              layout={layout}
              size={size}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function getArrangement(layout: PrintLayout, slotSize: Size): ViewStyle {
  if (layout === 'stepCards' || layout === 'choiceCards') {
    const width = CARD_COLUMN_COUNTS[layout] * (slotSize.width + TILE_GAP);
    return {
      gap: TILE_GAP,
      width,
      alignSelf: 'center',
      paddingLeft: TILE_GAP / 2,
    };
  }
  return {
    gap: layout === 'checklist' ? ROW_GAP : TILE_GAP,
    justifyContent: 'center',
  };
}

interface SlotProps {
  entry: Entry;
  number: number;
  layout: PrintLayout;
  size: Size;
}

function Slot({entry: {imageId, text}, number, layout, size}: SlotProps) {
  const {accent, tint} = LAYOUT_COLORS[layout];
  const picture = imageId !== null && (
    <Picture
      imageId={imageId}
      isThumbnail
      style={layout === 'checklist' ? styles.rowPicture : styles.picture}
    />
  );

  if (layout === 'checklist') {
    return (
      <View style={[styles.row, size]}>
        <SheetText style={[styles.number, {backgroundColor: tint}]}>
          {number}
        </SheetText>
        {picture}
        <SheetText numberOfLines={2} style={styles.fill}>
          {text}
        </SheetText>
        <View style={[styles.checkbox, {borderColor: accent}]} />
      </View>
    );
  }
  if (layout === 'storyPages') {
    return (
      <View style={[styles.page, size]}>
        {picture}
        <SheetText
          numberOfLines={8}
          style={[styles.prose, {backgroundColor: tint}]}>
          {text}
        </SheetText>
      </View>
    );
  }
  return (
    <View style={[styles.tile, size, {borderColor: accent}]}>
      {picture}
      <SheetText
        numberOfLines={2}
        style={[styles.caption, layout === 'stepCards' && styles.smallCaption]}>
        {text}
      </SheetText>
      {layout !== 'board' && <View style={styles.cutLine} />}
    </View>
  );
}

/** Paper follows neither the theme nor the text size setting. */
function SheetText({style, ...textProps}: TextProps) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: pictureColors.surface,
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
  sheet: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: MARGIN,
    transformOrigin: 'top left',
  },
  text: {
    fontFamily: fontFamilies.medium,
    fontSize: 24,
    color: PRINT_COLORS.text,
  },
  header: {
    height: HEADER_HEIGHT,
    justifyContent: 'center',
    marginBottom: HEADER_GAP,
    borderBottomWidth: 3,
  },
  slots: {flexDirection: 'row', flexWrap: 'wrap'},
  fill: {flex: 1},
  picture: {flex: 1, maxHeight: MAX_STORY_PICTURE_HEIGHT},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: PRINT_COLORS.rowBorder,
  },
  number: {
    width: 32,
    overflow: 'hidden',
    borderRadius: 16,
    fontSize: 14,
    lineHeight: 32,
    textAlign: 'center',
  },
  rowPicture: {height: '88%', aspectRatio: 1},
  checkbox: {width: 40, height: 40, borderWidth: 3, borderRadius: 10},
  page: {justifyContent: 'space-around', gap: 20},
  prose: {overflow: 'hidden', padding: 24, borderRadius: 16, lineHeight: 32},
  tile: {
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    borderWidth: 3,
    borderRadius: 14,
  },
  caption: {textAlign: 'center'},
  smallCaption: {fontSize: 14},
  cutLine: {
    position: 'absolute',
    inset: -8,
    borderWidth: 2,
    borderRadius: 18,
    borderStyle: 'dashed',
    borderColor: PRINT_COLORS.cutLine,
  },
});
