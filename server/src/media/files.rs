use std::fs::{DirBuilder, File};
use std::io;
use std::os::unix::fs::DirBuilderExt;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use uuid::Uuid;

/// `MEDIA_DIRECTORY`. Each file is named by the id of its `media` row, never by client input.
#[derive(Clone)]
pub struct MediaFiles {
    directory: Arc<Path>,
}

impl MediaFiles {
    /// Creates `directory`, readable only by its owner, if it is missing.
    pub fn open(directory: &Path) -> anyhow::Result<Self> {
        let files = Self {
            directory: directory.into(),
        };
        files.prepare_directory().with_context(|| {
            format!("cannot write to {} (MEDIA_DIRECTORY)", directory.display())
        })?;
        Ok(files)
    }

    fn prepare_directory(&self) -> io::Result<()> {
        DirBuilder::new()
            .recursive(true)
            .mode(0o700)
            .create(&self.directory)?;
        let probe_path = self.get_path(Uuid::new_v4());
        File::create_new(&probe_path)?;
        std::fs::remove_file(probe_path)
    }

    fn get_path(&self, media_id: Uuid) -> PathBuf {
        self.directory.join(media_id.to_string())
    }

    /// Fails if the file exists.
    pub async fn create_file(&self, media_id: Uuid) -> io::Result<File> {
        let path = self.get_path(media_id);
        tokio::task::spawn_blocking(|| File::create_new(path)).await?
    }

    /// Returns `None` if the file is missing or is not `size_bytes` long. Blocks the thread.
    pub fn open_intact_file(&self, media_id: Uuid, size_bytes: u64) -> io::Result<Option<File>> {
        match ignore_not_found(File::open(self.get_path(media_id)))? {
            Some(file) if file.metadata()?.len() == size_bytes => Ok(Some(file)),
            _ => {
                tracing::error!(%media_id, size_bytes, "the media file is missing or has the wrong size");
                Ok(None)
            }
        }
    }

    /// Makes the directory's entries durable.
    pub async fn sync_directory(&self) -> io::Result<()> {
        let directory = self.directory.clone();
        tokio::task::spawn_blocking(move || File::open(directory)?.sync_all()).await?
    }

    /// Atomically and durably moves the file of `source_id` over that of `target_id`.
    pub async fn replace_file(&self, source_id: Uuid, target_id: Uuid) -> io::Result<()> {
        tokio::fs::rename(self.get_path(source_id), self.get_path(target_id)).await?;
        self.sync_directory().await
    }

    /// Succeeds if the file is already missing.
    pub async fn remove_file(&self, media_id: Uuid) -> io::Result<()> {
        ignore_not_found(tokio::fs::remove_file(self.get_path(media_id)).await)?;
        Ok(())
    }

    pub async fn was_modified_within(
        &self,
        media_id: Uuid,
        duration: Duration,
    ) -> io::Result<bool> {
        let Some(metadata) = ignore_not_found(tokio::fs::metadata(self.get_path(media_id)).await)?
        else {
            return Ok(false);
        };
        Ok(metadata.modified()?.elapsed().unwrap_or_default() < duration)
    }
}

pub fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        _ => result.map(Some),
    }
}
