use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use serde::Deserialize;
use utoipa::ToSchema;

use super::index::SearchIndex;
use crate::media::files::ignore_not_found;

/// An element of the catalog's `index.json`.
#[derive(Deserialize)]
pub struct Picture {
    pub id: String,
    pub name: String,
    pub tags: Vec<String>,
    pub keywords: Vec<String>,
    pub attribution: String,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Variant {
    Thumb,
    Full,
}

pub struct Catalog {
    directory: PathBuf,
    pictures: Vec<Picture>,
    index: SearchIndex,
}

impl Catalog {
    /// Returns `None` if `directory` has no `index.json`, and fails if that file is invalid.
    pub fn load(directory: &Path) -> anyhow::Result<Option<Self>> {
        let path = directory.join("index.json");
        let pictures = read_pictures(&path)
            .with_context(|| format!("cannot load {} (CATALOG_DIRECTORY)", path.display()))?;
        let Some(pictures) = pictures else {
            tracing::warn!(
                "{} does not exist (CATALOG_DIRECTORY); image search responds 503",
                path.display()
            );
            return Ok(None);
        };
        tracing::info!(picture_count = pictures.len(), "loaded the image catalog");
        Ok(Some(Self {
            directory: directory.to_owned(),
            index: SearchIndex::build(&pictures),
            pictures,
        }))
    }

    /// Returns the matching pictures, most relevant first.
    pub fn search(&self, query: &str) -> impl Iterator<Item = &Picture> {
        self.index
            .search(query)
            .into_iter()
            .map(|index| &self.pictures[index])
    }

    /// Returns a path only for a picture in the index, so `file_name` cannot name another file.
    pub fn find_file(&self, variant: Variant, file_name: &str) -> Option<PathBuf> {
        let id = file_name.strip_suffix(".webp")?;
        let subdirectory = match variant {
            Variant::Thumb => "thumb",
            Variant::Full => "full",
        };
        let is_listed = self.pictures.iter().any(|picture| picture.id == id);
        is_listed.then(|| self.directory.join(subdirectory).join(file_name))
    }
}

fn read_pictures(path: &Path) -> anyhow::Result<Option<Vec<Picture>>> {
    let Some(json) = ignore_not_found(std::fs::read(path))? else {
        return Ok(None);
    };
    let pictures: Vec<Picture> = serde_json::from_slice(&json)?;
    for Picture {
        id, attribution, ..
    } in &pictures
    {
        let is_slug = id
            .bytes()
            .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-' | b'_'));
        ensure!(
            is_slug && !id.is_empty(),
            "id {id:?} is not a lowercase slug"
        );
        ensure!(!attribution.is_empty(), "picture {id:?} has no attribution");
    }
    Ok(Some(pictures))
}
