import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { createTeamSchema } from '../../../domain/team/team.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the `projects` in which the manager can create a team. */
export function useGrantedProjects() {
  const { database } = useServices();
  const { grantedProjectIds } = useSession().profile;

  const { data, isPending, error, refetch } = useQuery({
    queryKey: ['grantedProjects', grantedProjectIds],
    queryFn: () =>
      Promise.all(grantedProjectIds.map((id) => database.fetchDocument('projects', id))),
    // A change of grants must not replace the form, and its input, with the loading state.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { projects: data?.filter(Boolean) ?? [], isLoading: isPending, error, retry: refetch };
}

export function useCreateTeamForm(projects) {
  const { device, teams } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createTeamSchema),
    defaultValues: { name: '', projectId: projects.length === 1 ? projects[0].id : null },
  });

  const create = useAction(
    handleSubmit(async (values) => {
      try {
        await teams.createTeam(values);
        device.haptics.playSuccess();
      } catch (error) {
        if (error.reason !== 'team:nameTaken') throw error;
        setError('name', { message: 'team:errors.nameTaken' }, { shouldFocus: true });
      }
    }),
  );

  return { control, create };
}

/** Opens the Invite screen above Home when the manager has just created the team. */
export function useNewTeamInvite() {
  const { teams } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    if (!teams.store.getState().shouldOpenInvite) return;
    teams.store.setState({ shouldOpenInvite: false });
    navigation.navigate('Invite');
  }, [teams, navigation]);
}
