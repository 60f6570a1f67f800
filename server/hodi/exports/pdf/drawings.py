"""Vector graphics of the PDF summary."""

from collections.abc import Callable, Sequence
from itertools import count
from math import ceil

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.shapes import Drawing, Group, Polygon, Rect
from reportlab.graphics.svgpath import SvgPath
from reportlab.lib.colors import white

from hodi.exports.pdf import theme

CHART_HEIGHT = 160
MAX_AXIS_LABEL_COUNT = 7
MAX_BAR_WIDTH = 40
MAX_GRID_LINE_COUNT = 5
METER_HEIGHT = 6

LOGO_VIEWBOX_SIZE = 96
LOGO_HOUSE_POINTS: list[float] = [48, 20, 19, 45, 26, 45, 26, 74, 70, 74, 70, 45, 77, 45]
LOGO_HEART_PATH = (
    "M48 66C39 60 35 55.5 35 50.5a7 7 0 0 1 13-3.6 7 7 0 0 1 13 3.6C61 55.5 57 60 48 66z"
)


def draw_logo(size: float) -> Drawing:
    side = LOGO_VIEWBOX_SIZE
    logo = Group(
        Rect(0, 0, side, side, rx=26, ry=26, fillColor=theme.PRIMARY, strokeColor=None),
        Polygon(
            LOGO_HOUSE_POINTS, fillColor=white, strokeColor=white, strokeWidth=6, strokeLineJoin=1
        ),
        SvgPath(LOGO_HEART_PATH, fillColor=theme.PRIMARY, strokeColor=None),
    )
    # The logo's coordinates are SVG's, whose y axis points down.
    logo.translate(0, size)
    logo.scale(size / side, -size / side)
    return Drawing(size, size, logo)


def draw_meter(fraction: float, width: float) -> Drawing:
    """Return a horizontal track of `width` points, filled to `fraction`."""
    radius = METER_HEIGHT / 2
    fill_width = max(width * fraction, METER_HEIGHT)
    meter = Drawing(width, METER_HEIGHT)
    for bar_width, color in ((width, theme.PRIMARY_SUBTLE), (fill_width, theme.CHART)):
        meter.add(
            Rect(0, 0, bar_width, METER_HEIGHT, radius, radius, fillColor=color, strokeColor=None)
        )
    return meter


def _get_grid_step(largest_count: int) -> int:
    """Return the smallest of 1, 2, 5, 10, 20... that reaches `largest_count` in a few steps."""
    steps = (digit * 10**exponent for exponent in count() for digit in (1, 2, 5))
    return int(next(step for step in steps if step * MAX_GRID_LINE_COUNT >= largest_count))


def draw_bar_chart(
    labels: Sequence[str], counts: Sequence[int], format_count: Callable[[float], str]
) -> Drawing:
    chart = VerticalBarChart()
    chart.x, chart.y = 36, 20
    chart.width, chart.height = int(theme.CONTENT_WIDTH) - 48, CHART_HEIGHT - 26
    chart.data = [list(counts)]
    chart.bars[0].fillColor = theme.CHART
    chart.bars.strokeColor = None
    # reportlab reads these two as percentages of the width that each bar is given.
    chart.barWidth = min(70, 100 * MAX_BAR_WIDTH * len(counts) // chart.width)
    chart.groupSpacing = 100 - chart.barWidth

    label_step = ceil(len(labels) / MAX_AXIS_LABEL_COUNT)
    chart.categoryAxis.categoryNames = [
        label if index % label_step == 0 else "" for index, label in enumerate(labels)
    ]
    chart.categoryAxis.strokeColor = theme.BORDER
    chart.categoryAxis.labels.dy = -4

    grid_step = _get_grid_step(max(counts))
    chart.valueAxis.valueMin = 0
    chart.valueAxis.valueMax = grid_step * ceil(max(counts) / grid_step)
    chart.valueAxis.valueStep = grid_step
    chart.valueAxis.visibleAxis = False
    chart.valueAxis.visibleGrid = True
    chart.valueAxis.gridStrokeColor = theme.PRIMARY_SUBTLE
    chart.valueAxis.labelTextFormat = format_count

    for axis in (chart.categoryAxis, chart.valueAxis):
        axis.visibleTicks = False
        axis.labels.fontName = theme.REGULAR_FONT
        axis.labels.fontSize = 8
        axis.labels.fillColor = theme.TEXT_MUTED
    return Drawing(theme.CONTENT_WIDTH, CHART_HEIGHT, chart)
