"""Draws the pictures that the demo customers send, on a grid of 100 by 90 units."""

import io
from collections.abc import Sequence

from PIL import Image, ImageDraw

PIXELS_PER_UNIT = 20
# Drawing at twice the final size and reducing smooths the edges.
REDUCTION_FACTOR = 2
COPPER = "#bb7a45"
WATER = "#5b9be0"
STEEL = "#566176"

Box = Sequence[float]


class Canvas:
    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (100 * PIXELS_PER_UNIT, 90 * PIXELS_PER_UNIT), background)
        self.draw = ImageDraw.Draw(self.image)

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self.draw.rounded_rectangle(_scale_coordinates(box), radius * PIXELS_PER_UNIT, fill=color)

    def fill_ellipse(self, box: Box, color: str) -> None:
        self.draw.ellipse(_scale_coordinates(box), fill=color)

    def draw_line(self, points: Box, color: str, width: float) -> None:
        self.draw.line(
            _scale_coordinates(points), fill=color, width=round(width * PIXELS_PER_UNIT), joint="curve"
        )

    def draw_drop(self, x: float, y: float) -> None:
        self.draw.polygon(_scale_coordinates([x, y, x - 2.7, y + 5.7, x + 2.7, y + 5.7]), fill=WATER)
        self.fill_ellipse([x - 3, y + 4, x + 3, y + 10], WATER)

    def encode_png(self) -> bytes:
        content = io.BytesIO()
        self.image.reduce(REDUCTION_FACTOR).save(content, "PNG")
        return content.getvalue()


def draw_water_heater() -> bytes:
    canvas = Canvas("#ccd6e2")
    canvas.fill_box([0, 72, 100, 90], "#a9b4c6")
    canvas.fill_ellipse([34, 71, 88, 83], "#7fb2e8")
    canvas.draw_line([42, 0, 42, 20], COPPER, 4)
    canvas.draw_line([58, 20, 58, 8, 100, 8], COPPER, 4)
    canvas.fill_box([32, 16, 68, 76], "#dde3ec", radius=5)
    canvas.fill_box([32, 16, 61, 76], "#f6f8fb", radius=5)
    canvas.fill_box([40, 28, 56, 40], "#f4c752", radius=1)
    canvas.fill_box([41, 55, 55, 67], STEEL, radius=2)
    canvas.fill_ellipse([45, 58, 51, 64], "#e8604c")
    return canvas.encode_png()


def draw_leaking_valve() -> bytes:
    canvas = Canvas("#ddd5c8")
    for row_index, y in enumerate(range(0, 90, 23)):
        canvas.draw_line([0, y, 100, y], "#cbc1b1", 0.8)
        for x in range(20 * (row_index % 2) + 10, 100, 40):
            canvas.draw_line([x, y, x, y + 23], "#cbc1b1", 0.8)
    canvas.draw_line([0, 36, 72, 36, 79, 39, 82, 46, 82, 90], COPPER, 10)
    canvas.draw_line([38, 15, 38, 28], "#8b94a5", 4)
    canvas.fill_box([25, 12, 51, 18], "#d2453b", radius=3)
    canvas.fill_box([26, 27, 50, 45], "#c9a24b", radius=3)
    canvas.draw_drop(38, 50)
    canvas.draw_drop(38, 66)
    return canvas.encode_png()


def draw_pressure_gauge() -> bytes:
    canvas = Canvas("#c9d3cf")
    canvas.draw_line([0, 80, 100, 80], COPPER, 9)
    canvas.draw_line([50, 60, 50, 78], "#c9a24b", 8)
    canvas.fill_ellipse([21, 8, 79, 66], STEEL)
    canvas.fill_ellipse([25, 12, 75, 62], "#fbfaf6")
    canvas.draw.arc(_scale_coordinates([29, 16, 71, 58]), 140, 320, "#57a773", 3 * PIXELS_PER_UNIT)
    canvas.draw.arc(_scale_coordinates([29, 16, 71, 58]), 320, 40, "#d2453b", 3 * PIXELS_PER_UNIT)
    canvas.draw_line([50, 37, 66, 32], "#222a38", 1.6)
    canvas.fill_ellipse([47, 34, 53, 40], "#222a38")
    return canvas.encode_png()


def draw_radiator() -> bytes:
    canvas = Canvas("#e6dccb")
    canvas.fill_box([0, 76, 100, 90], "#a9805a")
    canvas.draw_line([78, 62, 88, 62, 88, 78], COPPER, 4)
    for y in (28, 62):
        canvas.draw_line([18, y, 78, y], "#b9c0cb", 6)
    for x in range(14, 80, 11):
        canvas.fill_box([x, 18, x + 8, 72], "#f6f8fb", radius=4)
    canvas.fill_ellipse([84, 53, 92, 58], "#d2453b")
    return canvas.encode_png()


def _scale_coordinates(coordinates: Box) -> list[float]:
    return [coordinate * PIXELS_PER_UNIT for coordinate in coordinates]
