// Lays out a `PrintedPage`, which `printed-page.ts` defines.

#import "style.typ": *

#let data = json(bytes(sys.inputs.page))

#set document(title: "Invoice " + data.number, author: data.seller.name)
#show: styled
#set page(
  paper: data.paper,
  margin: (x: 48pt, top: 42pt, bottom: 60pt),
  footer: context text(size: 8.5pt, fill: muted, grid(
    columns: (1fr, auto),
    gutter: 24pt,
    typed(data.seller.name),
    [#typed(data.number) · Page #counter(page).display("1 of 1", both: true)],
  )),
)

#let mark = if data.hasLogo {
  context {
    let logo = read("logo", encoding: none)
    let size = measure(image(logo))
    image(logo, width: calc.min(140pt, 36pt * (size.width / size.height)), alt: data.seller.name)
  }
} else {
  let words = data.seller.name.matches(regex("[\\p{L}\\p{N}]\\S*"))
  let initials = words.slice(0, calc.min(2, words.len())).map(word => word.text.first()).join()
  box(width: 36pt, height: 36pt, radius: 9pt, fill: ink, align(center + horizon, {
    text(size: 11pt, weight: 600, fill: white, upper[#initials])
  }))
}

#let party(label, who) = {
  par(caption(label))
  par((heavy(typed(who.name)), ..who.lines.map(typed)).join(linebreak()))
  if who.taxId != "" { par[Tax ID #typed(who.taxId)] }
}

#grid(
  columns: (auto, 1fr, auto),
  column-gutter: (9pt, 24pt),
  align: (left + horizon, left + horizon, right + horizon),
  mark,
  {
    heavy(size: 12.5pt, typed(data.seller.name))
    if data.tagline != "" { linebreak() + typed(data.tagline) }
  },
  stack(spacing: 10pt, heavy(size: 23pt)[Invoice], text(size: 12pt, typed(data.number))),
)

#v(28pt)
#grid(
  columns: (1fr, 1fr, auto),
  column-gutter: 20pt,
  align: (left, left, right),
  party("From", data.seller),
  party("Bill to", data.buyer),
  pad(left: 40pt, stack(
    caption[Amount due],
    13pt,
    heavy(size: 21pt, data.total),
    9pt,
    [by #data.dueBy],
  )),
)

#v(12pt)
#block(width: 100%, stroke: (y: hairline), inset: (y: 16pt), {
  // Spread across the page, with the last one against the right margin.
  let cells = data.facts.map(fact => caption(fact.label) + parbreak() + dark(typed(fact.value)))
  set par(spacing: 10pt)
  grid(
    columns: cells.map(_ => auto).intersperse(1fr),
    column-gutter: 8pt,
    align: (x, _) => if x == 2 * (cells.len() - 1) { right } else { left },
    ..cells.intersperse[],
  )
})

#v(4pt)
#listing(
  columns: (1fr, auto, auto, auto),
  align: (left, right, right, right),
  headings: ("Description", data.quantityHeading, "Rate", "Amount"),
  padding: 12pt,
  data.lines.map(line => (
    {
      dark(typed(line.description))
      if line.detail != "" { linebreak() + text(size: 9pt, fill: muted, typed(line.detail)) }
    },
    dark(line.quantity),
    h(14pt) + dark(line.rate),
    h(14pt) + heavy(line.amount),
  )),
)

#v(4pt)
#block(breakable: false, grid(
  columns: (1fr, auto),
  column-gutter: 32pt,
  {
    if data.hoursInTotal != "" { par(text(fill: muted, data.hoursInTotal)) }
    if data.taxReason != "" { par(dark(typed(data.taxReason))) }
  },
  grid(
    columns: (100pt, auto),
    align: (left + bottom, right + bottom),
    inset: (_, y) => if y == 2 { (top: 14pt) } else { (bottom: 15pt) },
    [Subtotal], dark(data.subtotal),
    data.taxLabel, dark(data.tax),
    grid.hline(stroke: rule),
    heavy(size: 12.5pt)[Total], heavy(size: 18pt, data.total),
  ),
))

#v(16pt)
#v(1fr)
#let payment = grid(
  columns: (3fr, 2fr),
  column-gutter: 24pt,
  row-gutter: 14pt,
  heavy[Payment details], heavy[Terms],
  grid(
    columns: (auto, 1fr),
    column-gutter: 16pt,
    row-gutter: 11pt,
    ..data
      .paymentDetails
      .map(((label, value)) => {
        if label == "" { return grid.cell(colspan: 2, dark(typed(value))) }
        (text(fill: muted, typed(label)), dark(typed(value)))
      })
      .flatten(),
  ),
  {
    par(data.terms)
    if data.notes != "" { par(typed(data.notes)) }
  },
)
#context block(
  width: 100%,
  fill: ground,
  radius: 9pt,
  inset: (x: 18pt, y: 21pt),
  // Kept whole, unless it is so long that it might not fit one page.
  breakable: measure(payment, width: 460pt).height > 400pt,
  payment,
)

#if data.timeList != none {
  pagebreak()
  par(heavy(size: 15pt)[Time behind this invoice])
  if data.timeList.note != "" { par(data.timeList.note) }
  listing(
    columns: (auto, 2fr, 1fr, auto),
    align: (left, left, left, right),
    headings: ("Date", "Task", "Person", "Time"),
    padding: 7pt,
    data.timeList.entries.map(entry => {
      (entry.day, dark(typed(entry.description)), typed(entry.person), dark(entry.duration))
    }),
  )
}
