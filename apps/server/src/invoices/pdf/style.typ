// The look that the invoice and its time list share.

#let ink = rgb("#1C1917")
#let secondary = rgb("#554F48")
#let muted = rgb("#6B645C")
#let ground = rgb("#F7F4EF")
#let hairline = 0.75pt + rgb("#E4DFD7")
#let rule = 0.75pt + ink

#let caption(body) = text(size: 8.5pt, weight: 600, fill: muted, body)
#let dark(body) = text(fill: ink, body)
#let heavy(size: 1em, body) = text(size: size, weight: 600, fill: ink, body)

// Text that a person typed. A line with Arabic or Hebrew runs the way of its first letter.
#let typed(value) = {
  let isolated(line) = {
    if regex("[\\p{Arabic}\\p{Hebrew}]") in line { "\u{2068}" + line + "\u{2069}" } else { line }
  }
  value.split("\n").map(line => isolated(line.replace(regex("\\p{Cc}"), " "))).join("\n")
}

// A table whose headings repeat on every page, and whose rows are never split between two.
#let listing(columns: (), align: (), headings: (), padding: 0pt, rows) = {
  set table.cell(breakable: false)
  table(
    columns: columns,
    align: align,
    inset: (x, y) => (left: if x == 0 { 0pt } else { 28pt }, y: if y == 0 { 9pt } else { padding }),
    stroke: (x, y) => (
      top: if y == 1 { rule } else if y > 1 { hairline },
      bottom: if y == 0 { rule } else { hairline },
    ),
    table.header(..headings.map(caption)),
    ..rows.flatten(),
  )
}

#let styled(body) = {
  set text(
    font: (
      "Noto Sans",
      "Noto Sans Arabic",
      "Noto Sans Hebrew",
      "Noto Sans Thai",
      "Noto Sans SC",
      "Noto Sans KR",
      "Noto Emoji",
    ),
    fallback: false,
    size: 10pt,
    fill: secondary,
  )
  set par(leading: 0.78em, spacing: 1.2em)

  // A very long word may break between boxes, which add no character to text that is copied.
  show regex("[\\S--[\\p{Han}\\p{Hiragana}\\p{Katakana}\\p{Hangul}\\p{Thai}\\p{Cf}]]{24,}"): word => {
    word.text.clusters().chunks(4).map(part => box(part.join())).join()
  }
  body
}
