import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { parsePdf } from './parsePdf.js';

const FONT_SCALE = 0.8;
const MIN_HEADING_SIZE = 18;

function Page({ lines }) {
  return (
    <View style={styles.page}>
      {lines.map(({ text, fontSize }, index) => (
        <Text
          key={index}
          style={[
            styles.line,
            fontSize >= MIN_HEADING_SIZE && styles.heading,
            { fontSize: fontSize * FONT_SCALE },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export default function FakePdfView({
  device: { files },
  uri,
  style,
  onLoad,
  onPageChange,
  onError,
}) {
  const [pages, setPages] = useState([]);
  const pageNumberRef = useRef(1);

  const showPages = useEffectEvent((parsedPages) => {
    setPages(parsedPages);
    onLoad(parsedPages.length);
  });
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    let isCurrent = true;
    files
      .readBytes(uri)
      .then(parsePdf)
      .then(
        (parsedPages) => isCurrent && showPages(parsedPages),
        (error) => isCurrent && reportError(error),
      );
    return () => {
      isCurrent = false;
    };
  }, [files, uri]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const centerRatio = (contentOffset.y + layoutMeasurement.height / 2) / contentSize.height;
    const pageNumber = Math.min(pages.length, Math.floor(centerRatio * pages.length) + 1);
    if (pageNumber !== pageNumberRef.current) {
      pageNumberRef.current = pageNumber;
      onPageChange(pageNumber);
    }
  }

  return (
    <ScrollView
      testID="pdf-view"
      style={style}
      contentContainerStyle={styles.pages}
      onScroll={handleScroll}
      scrollEventThrottle={100}
    >
      {pages.map((lines, index) => (
        <Page key={index} lines={lines} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { padding: 12, gap: 12 },
  page: {
    aspectRatio: 595 / 842,
    padding: 28,
    gap: 8,
    backgroundColor: '#FFFFFF',
    overflow: 'hidden',
  },
  line: { color: '#14161D' },
  heading: { fontWeight: '700', marginVertical: 6 },
});
