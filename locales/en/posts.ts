import type { posts as french } from "@/locales/fr/posts";

export const posts: typeof french = {
  title: "Post",
  audiences: { friends: "Friends", group: "A group", public: "Public" },
  edited: "edited",
  readMore: "Read more",
  like: "Like ({{likeCount}})",
  comment: "Comment ({{commentCount}})",
  underReview:
    "Under review: after several reports, only you can see this post.",
  wall: {
    greeting: "Hello\n{{firstName}}",
    searchHunters: "Search for hunters",
    filters: { all: "All", friends: "Friends", groups: "My groups" },
    empty: {
      title: "Your wall is still quiet",
      message: "Follow hunters or join a group.",
      findHunters: "Find hunters",
      findGroups: "Discover groups",
      showAll: "See the whole community",
    },
  },
  nextPage: {
    load: "Show older posts",
    offline: "You need a network to see older posts.",
    error: "Older posts could not be loaded.",
  },
  photos: {
    position: "Photo {{position}} of {{total}}",
    previous: "Previous photo",
    next: "Next photo",
    remove: "Remove photo {{position}}",
  },
  form: {
    newTitle: "New post",
    editTitle: "Edit post",
    text: "Post text",
    placeholder:
      "Tell the story of your outing, or share news from the territory…",
    contentRequired: "Write a few words or add a photo.",
    tooManyPhotos: "Use at most {{maxCount}} photos.",
    audience: "Who can see it?",
    audienceDescriptions: {
      friends: "Only your friends will see it.",
      group: "Only the members of “{{groupName}}” will see it.",
      public: "Every hunter on Layon will be able to see it.",
    },
    offline: "No network: it will be sent as soon as it returns.",
    publish: "Publish",
    saved: "Post saved",
    discardMessage:
      "What you have just entered will be lost. To continue it later, simply close the screen.",
  },
  comments: {
    title: "Comments",
    input: "Your comment",
    send: "Send comment",
    missing_one:
      "{{count}} comment is not on your phone yet. It will appear when the network returns.",
    missing_other:
      "{{count}} comments are not on your phone yet. They will appear when the network returns.",
    empty: { title: "No comments", message: "Start the conversation below." },
  },
  menus: {
    post: {
      open: "Post options",
      title: "Post",
      deleteTitle: "Delete this post?",
      deleteMessage:
        "It will disappear for everyone, with its photos and comments.",
    },
    comment: {
      open: "Options for the comment by {{name}}",
      title: "Comment",
      deleteTitle: "Delete this comment?",
      deleteMessage: "It will disappear for everyone.",
    },
  },
  outbox: {
    createPost: "Post",
    updatePost: "Post edit",
    deletePost: "Post deletion",
    setLike: "Like",
    createComment: "Comment",
    deleteComment: "Comment deletion",
  },
  errors: {
    post_not_found: "This post is no longer available.",
    comment_not_found: "This comment is no longer available.",
    not_post_author: "You are not allowed to edit or delete this post.",
    not_comment_author: "You are not allowed to delete this comment.",
    too_many_comments: "This post has reached the limit of 500 comments.",
    audience_locked:
      "This post has comments, so its audience can no longer change.",
  },
};
