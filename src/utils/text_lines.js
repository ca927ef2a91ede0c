/**
 * Splits `text` into lines `{end, spans}`, where `end` is the offset of the
 * line's end and each span is `{text, url}`. `links` are in order, and each
 * lies within one line.
 */
export function splitLinkedLines(text, links) {
  let lineStart = 0;
  let linkIndex = 0;
  return text.split('\n').map(lineText => {
    const end = lineStart + lineText.length;
    const spans = [];
    let offset = lineStart;
    for (; links[linkIndex]?.start < end; linkIndex += 1) {
      const link = links[linkIndex];
      spans.push(
        {text: text.slice(offset, link.start)},
        {text: text.slice(link.start, link.end), url: link.url},
      );
      offset = link.end;
    }
    spans.push({text: text.slice(offset, end)});
    lineStart = end + 1;
    return {end, spans: spans.filter(span => span.text !== '')};
  });
}

/** Divides `lines` into at most `groupLimit` consecutive groups. */
export function groupLines(lines, groupLimit) {
  const groupSize = Math.ceil(lines.length / groupLimit);
  return Array.from({length: Math.ceil(lines.length / groupSize)}, (_, index) =>
    lines.slice(index * groupSize, (index + 1) * groupSize),
  );
}
