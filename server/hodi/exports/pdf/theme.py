"""Colours, fonts and text styles of the PDF summary. The colours are the app's design tokens."""

import unicodedata
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

PRIMARY = HexColor("#15803D")
PRIMARY_STRONG = HexColor("#0F3D24")
PRIMARY_SUBTLE = HexColor("#DCFCE7")
BORDER = HexColor("#BBF7D0")
CHART = HexColor("#16A34A")
TEXT = HexColor("#14532D")
TEXT_MUTED = HexColor("#4B5563")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

REGULAR_FONT = "NotoSansLatinEthiopic-Regular"
BOLD_FONT = "NotoSansLatinEthiopic-Bold"
FONT_DIRECTORY = Path(__file__).parent.parent / "fonts"


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT):
        pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))
        pdfmetrics.registerFontFamily(font_name)


def _create_style(name: str, font_name: str, font_size: float, color: Color) -> ParagraphStyle:
    # Shaping positions combining marks, such as the Yoruba tone mark on a capital with a dot below.
    return ParagraphStyle(
        name,
        fontName=font_name,
        fontSize=font_size,
        leading=font_size * 1.35,
        textColor=color,
        shaping=1,
    )


TITLE = _create_style("title", BOLD_FONT, 22, white)
SUBTITLE = _create_style("subtitle", REGULAR_FONT, 10.5, BORDER)
FIGURE = _create_style("figure", BOLD_FONT, 24, TEXT)
FIGURE_NOTE = _create_style("figure_note", BOLD_FONT, 9.5, PRIMARY)
LABEL = _create_style("label", REGULAR_FONT, 9.5, TEXT_MUTED)
FOOTER = _create_style("footer", REGULAR_FONT, 8, TEXT_MUTED)
HEADING = _create_style("heading", BOLD_FONT, 13, TEXT).clone(
    "heading", spaceBefore=20, spaceAfter=8
)
CELL = _create_style("cell", REGULAR_FONT, 9.5, TEXT)
NUMBER_CELL = CELL.clone("number_cell", alignment=TA_RIGHT)
HEADER_CELL = _create_style("header_cell", BOLD_FONT, 9, TEXT)
NUMBER_HEADER_CELL = HEADER_CELL.clone("number_header_cell", alignment=TA_RIGHT)


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Return a paragraph that shows `text` literally; reportlab would parse it as markup."""
    return Paragraph(escape(unicodedata.normalize("NFC", text)), style)
