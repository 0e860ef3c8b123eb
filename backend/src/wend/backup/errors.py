class BackupError(Exception):
    """A backup or restore cannot proceed. The message names the cause for the operator."""
