"""The cost model and the shortest-path kernels."""
