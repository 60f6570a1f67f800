"""Lays out a dataset's summary as an A4 document."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from io import BytesIO
from threading import Lock

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    NextPageTemplate,
    PageTemplate,
    Spacer,
    Table,
)

from hodi.exports.pdf import theme
from hodi.exports.pdf.drawings import draw_bar_chart, draw_logo, draw_meter
from hodi.exports.pdf.formatting import ReportFormatter
from hodi.exports.pdf.tables import create_card_row, create_table
from hodi.exports.pdf.theme import create_paragraph
from hodi.exports.summary import GroupCount, Summary

BANNER_HEIGHT = 124
LOGO_SIZE = 52
FOOTER_HEIGHT = 52
MAX_DAILY_BAR_COUNT = 92
METER_WIDTH = 120
# A section starts on the next page unless its heading and first rows fit.
MIN_SECTION_HEIGHT = 120

# reportlab shares each font's parser, with its read offset, between all documents of a process.
_RENDER_LOCK = Lock()


class SummaryDocument:
    def __init__(
        self, summary: Summary, organization_name: str, language: str, created_on: date
    ) -> None:
        self._summary = summary
        self._organization_name = organization_name
        self._created_on = created_on
        self._formatter = ReportFormatter(language)

    def render(self) -> bytes:
        output = BytesIO()
        first_page = PageTemplate(
            "first",
            _create_frame(top_margin=BANNER_HEIGHT + 18),
            onPage=self._draw_banner,
            onPageEnd=self._draw_footer,
        )
        later_page = PageTemplate("later", _create_frame(theme.MARGIN), onPageEnd=self._draw_footer)
        document = BaseDocTemplate(
            output,
            pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
            pageTemplates=[first_page, later_page],
            title=self._translate_for_dataset("title"),
            author=self._organization_name,
            creator="Hodi",
            lang=self._formatter.language,
        )
        with _RENDER_LOCK:
            theme.register_fonts()
            document.build([NextPageTemplate("later"), *self._create_body()])
        return output.getvalue()

    def _translate_for_dataset(self, key: str) -> str:
        return self._formatter.translate(f"{self._summary.dataset}.{key}")

    def _draw_banner(self, canvas: Canvas, _document: BaseDocTemplate) -> None:
        bottom = theme.PAGE_HEIGHT - BANNER_HEIGHT
        canvas.saveState()
        canvas.setFillColor(theme.PRIMARY_STRONG)
        canvas.rect(0, bottom, theme.PAGE_WIDTH, BANNER_HEIGHT, stroke=0, fill=1)
        canvas.setFillColor(theme.PRIMARY, alpha=0.35)
        canvas.circle(theme.PAGE_WIDTH - 40, theme.PAGE_HEIGHT - 4, 104, stroke=0, fill=1)
        canvas.restoreState()

        period = self._summary.period
        date_range = self._formatter.translate(
            "dateRange",
            start=self._formatter.format_long_date(period.start_date),
            end=self._formatter.format_long_date(period.end_date),
        )
        titles = [
            create_paragraph(self._organization_name, theme.SUBTITLE),
            create_paragraph(self._translate_for_dataset("title"), theme.TITLE),
            create_paragraph(date_range, theme.SUBTITLE),
        ]
        logo_column_width = LOGO_SIZE + 16
        banner = Table(
            [[draw_logo(LOGO_SIZE), titles]],
            [logo_column_width, theme.CONTENT_WIDTH - logo_column_width],
            [BANNER_HEIGHT],
            style=[("VALIGN", (0, 0), (-1, -1), "MIDDLE"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
        )
        banner.wrapOn(canvas, theme.CONTENT_WIDTH, BANNER_HEIGHT)
        banner.drawOn(canvas, theme.MARGIN, bottom)

    def _draw_footer(self, canvas: Canvas, _document: BaseDocTemplate) -> None:
        created_on = self._formatter.format_long_date(self._created_on)
        note = self._formatter.translate("createdOn", date=created_on)
        footer = create_paragraph(f"Hodi · {note}", theme.FOOTER)
        footer.wrapOn(canvas, theme.CONTENT_WIDTH - theme.MARGIN, FOOTER_HEIGHT)
        footer.drawOn(canvas, theme.MARGIN, 24)
        canvas.setFont(theme.REGULAR_FONT, theme.FOOTER.fontSize)
        canvas.setFillColor(theme.TEXT_MUTED)
        canvas.drawRightString(theme.PAGE_WIDTH - theme.MARGIN, 27, str(canvas.getPageNumber()))

    def _create_body(self) -> list[Flowable]:
        translate = self._formatter.translate
        if self._summary.record_count == 0:
            return [Spacer(0, 12), create_paragraph(translate("noRecords"), theme.HEADING)]

        category_title = self._translate_for_dataset("category")
        categories = [
            group._replace(name=self._translate_for_dataset(f"categories.{group.name}"))
            for group in self._summary.categories
        ]
        users_table = self._create_group_table(
            translate("columns.healthWorker"), self._summary.users
        )
        return [
            self._create_cards(),
            *self._create_chart_section(),
            *_create_section(category_title, self._create_group_table("", categories)),
            *_create_section(translate("byHealthWorker"), users_table),
            *_create_section(translate("latestRecords"), self._create_record_table()),
        ]

    def _create_cards(self) -> Table:
        formatter = self._formatter
        total, highlighted = self._summary.record_count, self._summary.highlighted_count
        daily_average = total / self._summary.period.day_count
        return create_card_row(
            [
                (self._translate_for_dataset("title"), formatter.format_number(total), ""),
                (
                    self._translate_for_dataset("highlight"),
                    formatter.format_percentage(highlighted, total),
                    formatter.format_fraction(highlighted, total),
                ),
                (formatter.translate("dailyAverage"), formatter.format_number(daily_average), ""),
            ]
        )

    def _create_chart_section(self) -> list[Flowable]:
        formatter, period = self._formatter, self._summary.period
        is_daily = period.day_count <= MAX_DAILY_BAR_COUNT
        format_label = (
            formatter.format_day_and_month if is_daily else formatter.format_month_and_year
        )
        bars: Counter[str] = Counter()
        for day in period.days:
            bars[format_label(day)] += self._summary.counts_by_day.get(day, 0)
        chart = draw_bar_chart(list(bars), list(bars.values()), formatter.format_number)
        return _create_section(formatter.translate("perDay" if is_daily else "perMonth"), chart)

    def _create_group_table(self, name_header: str, groups: Sequence[GroupCount]) -> Table:
        formatter = self._formatter
        largest_count = max(group.record_count for group in groups)
        header: list[Flowable | str] = [
            create_paragraph(name_header, theme.HEADER_CELL),
            "",
            create_paragraph(formatter.translate("columns.total"), theme.NUMBER_HEADER_CELL),
            create_paragraph(self._translate_for_dataset("highlight"), theme.NUMBER_HEADER_CELL),
        ]
        rows = [header]
        for name, total, highlighted in groups:
            percentage = formatter.format_percentage(highlighted, total)
            share = f"{percentage} ({formatter.format_fraction(highlighted, total)})"
            rows.append(
                [
                    create_paragraph(name, theme.CELL),
                    draw_meter(total / largest_count, METER_WIDTH),
                    create_paragraph(formatter.format_number(total), theme.NUMBER_CELL),
                    create_paragraph(share, theme.NUMBER_CELL),
                ]
            )
        fixed_widths = [METER_WIDTH + 12, 64, 150]
        return create_table(rows, [theme.CONTENT_WIDTH - sum(fixed_widths), *fixed_widths])

    def _create_record_table(self) -> Table:
        translate = self._formatter.translate
        headers = [
            translate("columns.date"),
            translate("columns.patient"),
            translate("columns.id"),
            self._translate_for_dataset("category"),
            translate("columns.healthWorker"),
        ]
        rows = [[create_paragraph(header, theme.HEADER_CELL) for header in headers]]
        for record in self._summary.latest_records:
            cells = [
                self._formatter.format_short_date(record.day),
                record.patient_name or "",
                record.short_code or "",
                self._translate_for_dataset(f"categories.{record.category}"),
                record.user_name,
            ]
            rows.append([create_paragraph(cell, theme.CELL) for cell in cells])
        column_shares = (0.18, 0.27, 0.13, 0.18, 0.24)
        return create_table(rows, [theme.CONTENT_WIDTH * share for share in column_shares])


def _create_frame(top_margin: float) -> list[Frame]:
    height = theme.PAGE_HEIGHT - top_margin - FOOTER_HEIGHT
    return [Frame(theme.MARGIN, FOOTER_HEIGHT, theme.CONTENT_WIDTH, height, 0, 0, 0, 0)]


def _create_section(title: str, content: Flowable) -> list[Flowable]:
    return [CondPageBreak(MIN_SECTION_HEIGHT), create_paragraph(title, theme.HEADING), content]
