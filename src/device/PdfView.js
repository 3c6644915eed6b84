import Pdf from 'react-native-pdf';

/** Shows the local PDF file at `uri`. Page numbers start at 1. */
export default function PdfView({ uri, style, onLoad, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
    />
  );
}
