"""The figure cards and tables of the PDF summary."""

from collections.abc import Sequence
from typing import Any

from reportlab.platypus import Table

from hodi.exports.pdf import theme
from hodi.exports.pdf.theme import create_paragraph

CARD_GAP = 10
CORNER_RADII = (10, 10, 10, 10)


def create_card_row(cards: Sequence[tuple[str, str, str]]) -> Table:
    """Return equally high cards side by side, each with a label, a figure and a note."""
    card_width = (theme.CONTENT_WIDTH - CARD_GAP * (len(cards) - 1)) / len(cards)
    cells: list[Table | str] = []
    for label, figure, note in cards:
        rows = [
            [create_paragraph(label, theme.LABEL)],
            [create_paragraph(figure, theme.FIGURE)],
            [create_paragraph(note, theme.FIGURE_NOTE)],
        ]
        card = Table(rows, [card_width], rowHeights=[34, 32, 24], cornerRadii=CORNER_RADII)
        card.setStyle(
            [
                ("BOX", (0, 0), (-1, -1), 1.5, theme.BORDER),
                ("LEFTPADDING", (0, 0), (-1, -1), 14),
                ("TOPPADDING", (0, 0), (-1, -1), 0),
                ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
                ("VALIGN", (0, -1), (-1, -1), "TOP"),
            ]
        )
        cells += [card, ""]
    card_row = Table([cells[:-1]], ([card_width, CARD_GAP] * len(cards))[:-1])
    card_row.setStyle([("LEFTPADDING", (0, 0), (-1, -1), 0), ("RIGHTPADDING", (0, 0), (-1, -1), 0)])
    return card_row


def create_table(rows: Sequence[list[Any]], column_widths: Sequence[float]) -> Table:
    """Return a full-width table whose first row is a header that repeats on each page."""
    table = Table(rows, column_widths, repeatRows=1)
    table.setStyle(
        [
            ("BACKGROUND", (0, 0), (-1, 0), theme.PRIMARY_SUBTLE),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, theme.BORDER),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ]
    )
    return table
