"""Draws the merchants' logos from a few geometric shapes on a 100 × 100 grid."""

import io
import math
from collections.abc import Callable, Sequence
from itertools import pairwise

from PIL import Image, ImageDraw

from dev.server.demo.merchants import LogoDesign

_PIXELS_PER_UNIT = 6
_SUPERSAMPLING_FACTOR = 3

# A shape's opacity: the foreground, a half tone, or a cutout that shows the background.
SOLID, TINT, CUTOUT = 255, 140, 0

Point = tuple[float, float]
Shape = Callable[[ImageDraw.ImageDraw], None]


def _scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * _PIXELS_PER_UNIT, y * _PIXELS_PER_UNIT) for x, y in points]


def _list_arc_points(
    x: float, y: float, radius: float, start: int, end: int, step: int = 5
) -> list[Point]:
    angles = [math.radians(degrees) for degrees in range(start, end + 1, step)]
    return [(x + radius * math.cos(angle), y + radius * math.sin(angle)) for angle in angles]


def _create_polygon(*points: Point, opacity: int = SOLID) -> Shape:
    return lambda draw: draw.polygon(_scale_points(points), fill=opacity)


def _create_circle(x: float, y: float, radius: float, opacity: int = SOLID) -> Shape:
    return _create_polygon(*_list_arc_points(x, y, radius, 0, 360), opacity=opacity)


def _create_stroke(*points: Point, width: float = 6, opacity: int = SOLID) -> Shape:
    def draw_stroke(draw: ImageDraw.ImageDraw) -> None:
        for segment in pairwise(_scale_points(points)):
            draw.line(segment, fill=opacity, width=round(width * _PIXELS_PER_UNIT))
        for point in _scale_points(points):
            draw.circle(point, width * _PIXELS_PER_UNIT / 2, fill=opacity)

    return draw_stroke


_MARKS: dict[str, list[Shape]] = {
    "apple": [
        _create_circle(42, 56, 17),
        _create_circle(58, 56, 17),
        _create_circle(50, 62, 14),
        _create_stroke((52, 33), (59, 26), width=8, opacity=TINT),
    ],
    "arches": [
        _create_stroke(*_list_arc_points(50, 63, 26, 180, 360)),
        _create_stroke(*_list_arc_points(50, 63, 15, 180, 360), opacity=TINT),
        _create_circle(50, 61, 5),
    ],
    "book": [
        _create_polygon((25, 31), (48, 37), (48, 72), (25, 66)),
        _create_polygon((75, 31), (52, 37), (52, 72), (75, 66), opacity=TINT),
    ],
    "bowl": [
        _create_polygon(*_list_arc_points(50, 50, 26, 0, 180)),
        *(_create_stroke((x, 42), (x + 3, 28), width=4, opacity=TINT) for x in (38, 49, 60)),
    ],
    "box": [
        _create_polygon((50, 24), (73, 36), (50, 48), (27, 36), opacity=TINT),
        _create_polygon((26, 39), (48.5, 51), (48.5, 77), (26, 65)),
        _create_polygon((74, 39), (51.5, 51), (51.5, 77), (74, 65)),
    ],
    "chevrons": [
        _create_stroke((31, 33), (46, 50), (31, 67), width=9, opacity=TINT),
        _create_stroke((54, 33), (69, 50), (54, 67), width=9),
    ],
    "cloud": [
        _create_stroke((34, 56), (67, 56), width=22),
        _create_circle(48, 46, 16),
        _create_circle(62, 50, 11),
    ],
    "compass": [
        _create_polygon((50, 22), (70, 72), (50, 61), opacity=TINT),
        _create_polygon((50, 22), (30, 72), (50, 61)),
    ],
    "cross": [
        _create_stroke((32, 50), (68, 50), width=17, opacity=TINT),
        _create_stroke((50, 32), (50, 68), width=17),
    ],
    "equalizer": [
        _create_stroke((28 + 11 * index, 50 - size), (28 + 11 * index, 50 + size))
        for index, size in enumerate((5, 14, 22, 10, 4))
    ],
    "fern": [
        _create_stroke((50, 24), (50, 77), width=4),
        *(
            _create_stroke((50 - size, y - size * 0.6), (50, y), (50 + size, y - size * 0.6))
            for y, size in ((40, 10), (54, 16), (68, 21))
        ),
    ],
    "hexagons": [
        _create_polygon(*_list_arc_points(x, y, 14, 30, 330, 60), opacity=opacity)
        for x, y, opacity in ((50, 36, SOLID), (36.5, 59.5, TINT), (63.5, 59.5, SOLID))
    ],
    "house": [
        _create_polygon((50, 24), (74, 45), (74, 72), (26, 72), (26, 45)),
        _create_stroke((50, 57), (50, 76), width=13, opacity=CUTOUT),
    ],
    "moon": [
        _create_circle(50, 50, 26),
        _create_circle(61, 42, 22, CUTOUT),
        _create_circle(64, 41, 4),
    ],
    "paw": [
        _create_stroke((43, 63), (50, 56), (57, 63), (43, 63), width=18),
        *(_create_circle(x, y, 6.5) for x, y in ((29, 47), (42, 34), (58, 34), (71, 47))),
    ],
    "peaks": [
        _create_polygon((46, 68), (64, 40), (81, 68), opacity=TINT),
        _create_polygon((19, 68), (43, 28), (67, 68)),
    ],
    "play": [
        _create_polygon((41, 32), (70, 50), (41, 68)),
        _create_stroke((41, 32), (70, 50), (41, 68), (41, 32), width=8),
    ],
    "ring": [
        _create_stroke(*_list_arc_points(50, 50, 19, 0, 360), width=8, opacity=TINT),
        _create_stroke((26, 62), (74, 38), width=9),
    ],
    "signal": [
        _create_circle(34, 66, 6),
        _create_stroke(*_list_arc_points(32, 68, 22, 270, 360), width=7),
        _create_stroke(*_list_arc_points(32, 68, 38, 270, 360), width=7, opacity=TINT),
    ],
    "slice": [
        _create_polygon((50, 79), *_list_arc_points(50, 79, 44, 240, 300)),
        _create_stroke(*_list_arc_points(50, 79, 50, 240, 300), opacity=TINT),
        *(_create_circle(x, y, 4, CUTOUT) for x, y in ((43, 46), (57, 48), (50, 60))),
    ],
    "sun": [
        _create_circle(50, 50, 13),
        *(
            _create_stroke(inner, outer, width=5)
            for inner, outer in zip(
                _list_arc_points(50, 50, 21, 0, 315, 45),
                _list_arc_points(50, 50, 27, 0, 315, 45),
                strict=True,
            )
        ),
    ],
    "waves": [
        _create_stroke(
            *((x, y + 3.5 * math.sin((x - 26) / 3.82)) for x in range(26, 75, 2)), opacity=opacity
        )
        for y, opacity in ((36, TINT), (50, SOLID), (64, TINT))
    ],
    "wing": [
        _create_polygon((74, 28), (55, 74), (47, 55), opacity=TINT),
        _create_polygon((74, 28), (24, 46), (45, 53)),
    ],
}


def render_logo(design: LogoDesign) -> bytes:
    """Return a square PNG whose mark survives a circular crop."""
    mask = Image.new("L", (100 * _PIXELS_PER_UNIT, 100 * _PIXELS_PER_UNIT))
    for draw_shape in _MARKS[design.mark]:
        draw_shape(ImageDraw.Draw(mask))
    mask = mask.reduce(_SUPERSAMPLING_FACTOR)
    logo = Image.new("RGB", mask.size, design.background)
    logo.paste(design.foreground, mask=mask)
    output = io.BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()
