"""Draws the sample access plans: a road, a car park, and the way from there to the water."""

import math
import random
from collections.abc import Sequence

from PIL import Image, ImageDraw

Point = tuple[float, float]

# Pillow draws with no anti-aliasing, so the plan is drawn at twice its final size.
WIDTH, HEIGHT = 2400, 1600
LAND, WOOD, TREE, TREE_SHADE = "#f1f0e6", "#dbe9cd", "#a9cd96", "#8dba7c"
WATER, SHALLOWS, BEACH = "#8cc5ea", "#b5dbf3", "#ece0bf"
ROAD, ROAD_EDGE, PAVING, BUILDING = "#ffffff", "#c9c6ba", "#dfe2e6", "#d9cdbd"
INK, ACCENT, DANGER = "#1f2937", "#0b6ba8", "#c62828"
X_POSITIONS = range(-40, WIDTH + 41, 20)


class AccessPlan:
    """One plan. `variant` selects the shape of the shore and the position of the car park."""

    def __init__(self, *, is_lake: bool, variant: int) -> None:
        self.is_lake = is_lake
        self.variant = variant
        self.image = Image.new("RGB", (WIDTH, HEIGHT), LAND)
        self.canvas = ImageDraw.Draw(self.image)
        self.parking_x = 620 + 170 * variant
        self.parking_y = self._compute_road_y(self.parking_x) + 290
        self.launch_x = self.parking_x + 600
        self.launch_y = self._compute_shore_y(self.launch_x)

    def render_image(self) -> Image.Image:
        self._draw_terrain()
        self._draw_launch_path()
        self._draw_road()
        self._draw_car_park()
        self._draw_trees()
        self._draw_hazard()
        self._draw_marker((self.parking_x, self.parking_y), "P", ACCENT)
        self._draw_label((self.parking_x, self.parking_y + 205), "Car park", INK)
        self._draw_launch_point()
        self._draw_scale()
        return self.image.reduce(2)

    def _compute_road_y(self, x: float) -> float:
        return 250 + 70 * math.sin(x / 520 + 2.1 * self.variant)

    def _compute_shore_y(self, x: float) -> float:
        return 1010 + 80 * math.sin(x / 430 + 1.7 * self.variant) + 18 * math.sin(x / 150)

    def _draw_terrain(self) -> None:
        water_width = HEIGHT if self.is_lake else 330
        shore = [(x, self._compute_shore_y(x)) for x in X_POSITIONS]
        for colour, margin in ((WOOD, 230), (BEACH, 26), (SHALLOWS, 0), (WATER, -36)):
            near_edge = [(x, y - margin) for x, y in shore]
            far_edge = [(x, y + water_width + margin) for x, y in reversed(shore)]
            self.canvas.polygon(near_edge + far_edge, fill=colour)
        for x in (160, 400, 640):
            y = self._compute_shore_y(x) + 165
            ripple = [(x + step, y + 60 + 9 * math.sin(step / 11)) for step in range(0, 140, 4)]
            flow_arrow = [(x + 40, y - 34), (x, y), (x + 40, y + 34)]
            self.canvas.line(ripple if self.is_lake else flow_arrow, ROAD, 11, joint="curve")

    def _draw_launch_path(self) -> None:
        start_x = self.parking_x + 200
        points = [
            (
                start_x + (self.launch_x - start_x) * math.sin(angle),
                self.launch_y - (self.launch_y - self.parking_y) * math.cos(angle),
            )
            for angle in map(math.radians, range(0, 91, 5))
        ]
        if self.is_lake:
            self._draw_lanes([[*points, (self.launch_x, self.launch_y + 110)]])
        else:
            for point in points:
                self.canvas.circle(point, 11, fill=ACCENT)

    def _draw_road(self) -> None:
        road = [(x, self._compute_road_y(x)) for x in X_POSITIONS]
        entrance = [(self.parking_x, self.parking_y - offset) for offset in (0, 290)]
        self._draw_lanes([road, entrance])
        for index, x in enumerate(range(self.parking_x + 380, WIDTH - 330, 125)):
            y = self._compute_road_y(x) + (120 if index % 3 == 1 else -120)
            self.canvas.rounded_rectangle((x - 44, y - 34, x + 44, y + 34), 8, fill=BUILDING)

    def _draw_lanes(self, lanes: Sequence[Sequence[Point]]) -> None:
        for colour, width in ((ROAD_EDGE, 72), (ROAD, 58)):
            for lane in lanes:
                self.canvas.line(lane, colour, width, joint="curve")

    def _draw_car_park(self) -> None:
        x, y = self.parking_x, self.parking_y
        self.canvas.rounded_rectangle(
            (x - 230, y - 130, x + 230, y + 130), 28, fill=PAVING, outline=ROAD_EDGE, width=7
        )
        for bay_x in range(x - 180, x + 181, 60):
            for bay_y in (y - 115, y + 45):
                self.canvas.line((bay_x, bay_y, bay_x, bay_y + 70), ROAD, 6)

    def _draw_trees(self) -> None:
        generator = random.Random(self.variant)
        for _ in range(900):
            x, y = generator.randrange(WIDTH), generator.randrange(HEIGHT)
            radius = generator.randrange(22, 40)
            ground = self.image.crop((x - 50, y - 50, x + 50, y + 50))
            if ground == Image.new("RGB", ground.size, WOOD):
                self.canvas.circle((x + 5, y + 7), radius, fill=TREE_SHADE)
                self.canvas.circle((x, y), radius, fill=TREE)

    def _draw_hazard(self) -> None:
        x = WIDTH - 250
        shore_y = round(self._compute_shore_y(x))
        for y in range(shore_y + 20, HEIGHT if self.is_lake else shore_y + 330, 42):
            self.canvas.circle((x, y), 13, fill=DANGER, outline=ROAD, width=4)
        self._draw_marker((x, shore_y + 165), "!", DANGER)
        self._draw_label((x, shore_y - 80), "No boats" if self.is_lake else "Weir", DANGER)

    def _draw_launch_point(self) -> None:
        x, y = self.launch_x, self.launch_y
        self._draw_marker((x, y), "", ACCENT)
        self.canvas.line((x, y - 38, x, y + 10), ROAD, 16)
        self.canvas.regular_polygon((x, y + 10, 34), 3, rotation=180, fill=ROAD)
        self._draw_label((x, y + 185), "Launch ramp" if self.is_lake else "Put-in", INK)

    def _draw_scale(self) -> None:
        y = HEIGHT - 110
        self.canvas.rounded_rectangle((60, y - 50, 640, y + 50), 24, fill=ROAD)
        self.canvas.line([(100, y - 16), (100, y + 12), (420, y + 12), (420, y - 16)], INK, 7)
        self._draw_text((530, y), "50 m", INK, 56)
        self.canvas.circle((WIDTH - 140, 140), 84, fill=ROAD, outline=ROAD_EDGE, width=5)
        self.canvas.regular_polygon((WIDTH - 140, 108, 32), 3, fill=DANGER)
        self._draw_text((WIDTH - 140, 168), "N", INK, 60)

    def _draw_marker(self, centre: Point, symbol: str, colour: str) -> None:
        self.canvas.circle(centre, 80, fill=colour, outline=ROAD, width=11)
        self._draw_text(centre, symbol, ROAD, 100)

    def _draw_label(self, centre: Point, text: str, colour: str) -> None:
        x, y = centre
        half_width = self.canvas.textlength(text, font_size=72) / 2 + 44
        self.canvas.rounded_rectangle(
            (x - half_width, y - 58, x + half_width, y + 58), 58, ROAD, ROAD_EDGE, width=4
        )
        self._draw_text(centre, text, colour, 72)

    def _draw_text(self, centre: Point, text: str, colour: str, size: int) -> None:
        self.canvas.text(centre, text, colour, anchor="mm", font_size=size, stroke_width=size / 50)
