"""The command-line arguments of every script that draws scenes."""

from argparse import ArgumentParser
from pathlib import Path


def scene_parser(description: str | None) -> ArgumentParser:
    parser = ArgumentParser(description=description)
    parser.add_argument("material", type=Path, help="folder of backgrounds, objects and photos")
    parser.add_argument("fonts", type=Path, help="folder of .ttf and .otf files")
    parser.add_argument("--seed", type=int, default=1)
    return parser
