import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForm } from '@/components/forms/LoadedForm';
import { useMe } from '@/data/me';
import { useReply } from '@/data/queries';
import { editPost } from '@/data/writes/posts';
import { PostForm } from './PostForm';

const TITLE = 'Edit post';

export function EditPostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  return (
    <LoadedForm title={TITLE} query={useReply('GET /posts/:id', { params: { id } })}>
      {(post) =>
        post.author.id === me.id ? (
          <PostForm
            title={TITLE}
            verb="Save"
            work={post.work}
            post={post}
            draftKey={`post/${id}`}
            send={(fields) => editPost(id, fields)}
            onSent={() => router.dismissTo(`/posts/${id}`)}
          />
        ) : (
          <Redirect href={`/posts/${id}`} />
        )
      }
    </LoadedForm>
  );
}
