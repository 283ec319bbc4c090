"""The loop that each training process runs."""

import random
from pathlib import Path

import numpy as np

from drawing.arrays import Floats
from learning.learner import Learner
from learning.plan import Plan
from learning.pool import FRESH_IN_A_BATCH, Pool
from learning.shared import SharedWeights
from material import load_material

STEPS_BETWEEN_REPORTS = 300

# The libraries read these as they load, so they must be set before a worker starts.
WORKER_ENVIRONMENT = {
    "TF_CPP_MIN_LOG_LEVEL": "3",
    "TF_ENABLE_ONEDNN_OPTS": "1",
    # One single-threaded process a core is much faster than one process with many threads.
    "TF_NUM_INTEROP_THREADS": "1",
    "TF_NUM_INTRAOP_THREADS": "1",
    "OMP_NUM_THREADS": "1",
    "OPENBLAS_NUM_THREADS": "1",
    "OPENCV_FOR_THREADS_NUM": "1",
    # Keep freed memory for the next step instead of handing it back to the system.
    "MALLOC_ARENA_MAX": "1",
    "MALLOC_MMAP_THRESHOLD_": "1000000000",
    "MALLOC_TRIM_THRESHOLD_": "1000000000",
}


def work(material: Path, fonts: Path, seed: str, plan: Plan, weights: SharedWeights) -> None:
    random.seed(seed)
    pool = Pool(load_material(material, fonts))
    learner = Learner()
    fresh_errors: list[Floats] = []
    while plan.progress(weights.pictures_seen) < 1:
        batch = pool.next_batch()
        scenes = [lesson.scene for lesson in batch]
        change, errors = learner.learn(weights.latest(), scenes, plan.rate(weights.pictures_seen))
        weights.add(change, pictures=len(batch))
        for lesson, (page_error, outline_error, _) in zip(batch, errors.tolist(), strict=True):
            lesson.last_error = page_error + outline_error

        fresh_errors.append(errors[:FRESH_IN_A_BATCH])
        if len(fresh_errors) == STEPS_BETWEEN_REPORTS:
            _report(weights.pictures_seen, np.concatenate(fresh_errors))
            fresh_errors.clear()


def _report(pictures_seen: int, errors: Floats) -> None:
    page, outline, corners = errors.mean(axis=0)
    summary = f"page {page:.4f}, outline {outline:.4f}, corners {corners:.4f}"
    print(f"{pictures_seen} pictures. Errors on new scenes: {summary}", flush=True)
