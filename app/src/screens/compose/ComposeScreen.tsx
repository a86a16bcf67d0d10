import type { Work } from '@taste-archive/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { subjectOf } from '@/data/cached-things';
import { newPostKey } from '@/data/drafts';
import { useReply } from '@/data/queries';
import { publishPost } from '@/data/writes/posts';
import { Awaiting } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';
import { PostForm } from './PostForm';

const TITLE = 'New post';

export function ComposeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReply('GET /works/:id', { params: { id } });
  const work = subjectOf<Work>(query, { id }, 'releaseYear');
  if (!work)
    return (
      <Screen kind="form" title={TITLE}>
        <Awaiting query={query} shape="row" count={1} />
      </Screen>
    );
  return (
    <PostForm
      title={TITLE}
      verb="Publish"
      work={work}
      draftKey={newPostKey(id)}
      send={(fields, postId) => publishPost(postId, id, fields)}
      onSent={(post) => router.replace(`/posts/${post.id}`)}
    />
  );
}
